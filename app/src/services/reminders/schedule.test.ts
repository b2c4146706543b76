import { buildLesson, buildTimetable } from '../../../test/factories/timetable';
import { NOW } from '../../../test/fakes/clock';
import { addDays } from '../../utils';
import { findWindowEnd, listReminderSlots } from './schedule';

const NOW_MS = Date.parse(NOW);

function findEndWithHoliday(today: string, firstDate: string, lastDate: string) {
  const days = buildTimetable([]).days.map((day) =>
    day.date >= firstDate && day.date <= lastDate ? { ...day, is_school_day: false } : day,
  );
  return findWindowEnd(days, today, [0, 1, 2, 3, 4]);
}

test('a holiday that ends within 7 days does not extend the window', () => {
  expect(findEndWithHoliday('2027-01-11', '2027-01-12', '2027-01-13')).toBe('2027-01-18');
});

test('a weekend on the seventh day does not extend the window', () => {
  expect(findWindowEnd(buildTimetable([]).days, '2027-01-15', [0, 1, 2, 3, 4])).toBe('2027-01-22');
});

test('a holiday on the seventh day extends the window over the next school week', () => {
  expect(findEndWithHoliday('2027-01-11', '2027-01-13', '2027-01-19')).toBe('2027-01-26');
});

test('the window is unknown while the holiday outlasts the loaded days', () => {
  expect(findEndWithHoliday('2027-01-11', '2027-01-13', '2027-02-28')).toBeUndefined();
});

test('a joint lesson has one slot', () => {
  const otherClass = { id: 'class-2', grade: 8, section: 'أ' };
  const lessons = [buildLesson(4), buildLesson(4, { school_class: otherClass })];

  expect(listReminderSlots(lessons, 5, NOW_MS).map((slot) => slot.lessons)).toEqual([lessons]);
});

test('a reminder time that has passed has no slot, even before the lesson starts', () => {
  expect(listReminderSlots([buildLesson(4)], 60, NOW_MS)).toEqual([]);
});

test('only the earliest 60 slots are kept', () => {
  const lessons = Array.from({ length: 70 }, (_, index) =>
    buildLesson(1, { date: addDays('2027-01-12', index) }),
  );

  const slots = listReminderSlots([...lessons].reverse(), 5, NOW_MS);

  expect(slots.map((slot) => slot.lessons[0])).toEqual(lessons.slice(0, 60));
});
