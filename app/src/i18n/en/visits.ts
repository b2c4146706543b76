export const visits = {
  title: 'Classroom visits',
  ownSubtitle: 'Reports on visits to your lessons',
  visitedBy: 'Visitor: {{name}}',
  strengths: 'Strengths',
  recommendations: 'Recommendations',
  scale: 'Rate each item from 1 (needs work) to 4 (excellent).',
  deleteTitle: 'Delete this visit?',
  notificationTitle: 'Your visit report is ready',
  views: {
    scheduled: 'Scheduled',
    done: 'Completed',
    unvisited: 'Not visited',
  },
  statuses: {
    scheduled: 'Scheduled',
    today: 'Today',
    overdue: 'Overdue',
    started: 'In progress',
    unavailable: 'Lesson changed',
    unsent: 'Unsent edits',
  },
  ratings: {
    '1': 'Needs work',
    '2': 'Fair',
    '3': 'Good',
    '4': 'Excellent',
    not_observed: 'Not observed',
  },
  coverage: {
    visited: 'Teachers visited',
    unvisited: 'not visited this term',
    nextVisit: 'Visit on {{date}}',
    schedule: 'Schedule',
  },
  empty: {
    scheduled: {
      title: 'No visits scheduled',
      message: 'Choose a teacher and a lesson from their timetable to schedule one.',
    },
    done: {
      title: 'No completed visits yet',
      message: 'Open a scheduled visit, fill its rubric and complete it.',
    },
    own: {
      title: 'No visit reports yet',
      message: 'You will be notified when a visit to one of your lessons is completed.',
    },
    allVisited: {
      title: 'Every teacher has been visited',
      message: 'Each has a completed visit this term.',
    },
    noTeachers: {
      title: 'No teachers on the timetable',
      message: 'Enter the timetable first, then schedule visits from it.',
    },
  },
  form: {
    title: 'Schedule a visit',
    submit: 'Schedule',
    reschedule: 'Reschedule',
    lesson: 'Lesson from the timetable',
    lessonRequired: 'Choose a lesson',
    noLessons: 'The teacher has no lessons on this day. Choose another.',
    hint: 'The teacher sees the visit only once you complete it.',
  },
  editor: {
    title: 'Classroom visit',
    notObserved: 'Not seen',
    progress: '{{value}} of {{total}} rated',
    saveStatuses: {
      saved: 'Saved',
      saving: 'Saving',
      unsent: 'Not sent',
    },
    saveFailed: 'Your edits were not sent. They are kept on this phone.',
    offline:
      'You are offline. Your edits stay on this phone and are sent once this visit is open and you are online.',
    lessonUnavailable:
      'This lesson is no longer on the timetable, or the teacher is absent. Reschedule the visit.',
    complete: 'Complete visit',
    completeTitle: 'Complete this visit?',
    completeMessage: 'The teacher is notified and can read the report. It can no longer be edited.',
    completed: 'Visit completed and teacher notified',
  },
  report: {
    title: 'Visit report',
    visitor: 'Visitor',
    overall: 'Overall',
    item: 'Item',
    rating: 'Rating',
    level: 'Level',
    unsent:
      'The visit was completed before your last edits arrived, so the report does not include them.',
  },
  rubric: {
    title: 'Visit rubric',
    hint: 'Tap a title to edit it. Completed visits, and those with a rating, keep their rubric.',
    englishTitle: 'English title',
    section: {
      add: 'Add a section',
      remove: 'Remove section and its items',
      untitled: 'New section',
    },
    item: {
      add: 'Add an item',
      remove: 'Remove item',
      untitled: 'New item',
    },
  },
  errors: {
    visit_lesson_unavailable:
      'The teacher has no lesson then, or is absent. Choose another lesson.',
    visit_already_scheduled: 'This lesson already has a visit. Choose another.',
    visitor_busy: 'The visitor has another visit in that period. Choose another time.',
    visit_already_completed: 'This visit is completed and can no longer be edited.',
    visit_incomplete: 'Rate every item or mark it “Not seen”. At least one needs a rating.',
    visit_in_future:
      'A visit cannot be completed before its date. Reschedule it if it took place earlier.',
  },
};
