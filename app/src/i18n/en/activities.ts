export const activities = {
  "title": "Activities",
  "add": "Add an activity",
  "edit": "Edit activity",
  "deleteTitle": "Delete this activity?",
  "kind": "Type",
  "location": "Location",
  "supervisor": "Supervisor",
  "supervisedBy": "Supervised by {{name}}",
  "inDays_one": "In {{count}} day",
  "inDays_other": "In {{count}} days",
  "views": {
    "upcoming": "Upcoming",
    "past": "Past"
  },
  "kinds": {
    "cultural": "Cultural",
    "sports": "Sports",
    "scientific": "Science",
    "arts": "Arts",
    "trip": "Trip",
    "community": "Volunteering"
  },
  "emptyTitles": {
    "upcoming": "No upcoming activities",
    "past": "No past activities"
  },
  "emptyMessage": "Activities appear here when the administration adds them.",
  "emptyEditorMessage": "Add an activity, and all staff will see it here and on the calendar."
};
