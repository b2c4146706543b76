export const calendar = {
  "title": "Calendar",
  "add": "Add an event",
  "edit": "Edit event",
  "deleteTitle": "Delete this event?",
  "kind": "Type",
  "lastDay": "Last day",
  "time": "Time",
  "previousMonth": "Previous month",
  "nextMonth": "Next month",
  "later": "Later this month",
  "emptyDay": "Nothing on this day. Days with a dot have entries.",
  "types": {
    "event": "Event",
    "activity": "Activity",
    "holiday": "Holiday",
    "visit": "Visit"
  },
  "kinds": {
    "meeting": "Meeting",
    "exam": "Exams",
    "occasion": "Occasion",
    "deadline": "Deadline"
  }
};
