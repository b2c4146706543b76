export const recognition = {
  "title": "Recognition",
  "detailTitle": "Certificate",
  "add": "New recognition",
  "edit": "Edit recognition",
  "deleteTitle": "Delete this recognition?",
  "audience": "For",
  "recipients": "Recipients",
  "reason": "Reason",
  "own": "Yours",
  "moreNames": "{{total}} more",
  "staffHint": "Each is notified of their certificate.",
  "detailsHint": "Printed on the certificate, under the reason.",
  "print_one": "Print certificate",
  "print_other": "Print {{count}} certificates",
  "printFor": "Certificate of {{name}}",
  "notificationTitle": "You received a certificate of appreciation",
  "emptyTitle": "No recognition yet",
  "emptyMessage": "Certificates that the school awards appear here.",
  "emptyEditorMessage": "Recognise students or staff, and print a certificate for each.",
  "audiences": {
    "all": "All",
    "students": "Students",
    "staff": "Staff"
  },
  "reasonExamples": {
    "students": "For example: Academic excellence",
    "staff": "For example: Outstanding teaching"
  },
  "certificate": {
    "title": "Certificate of Appreciation",
    "presentedTo": "The school is proud to present this certificate to",
    "reason": "in recognition of",
    "wishes": "With our best wishes for continued success",
    "deputy": "Deputy principal"
  }
};
