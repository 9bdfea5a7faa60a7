export const patientImport = {
  title: 'Import patients',
  description: 'From a CSV export of your own system',
  chooseFile: 'Choose CSV file',
  chooseOtherFile: 'Choose another file',
  confirm_one: 'Import {{count}} patient',
  confirm_other: 'Import {{count}} patients',
  tooLarge: 'This file is larger than 10 MB. Remove columns or split it.',
  pickFailed: 'We could not open this file. Please try again.',
  intro: {
    message:
      'Export your patient list from your own system and choose the file here. You see what changes before anything is saved.',
    fileTitle: 'The file',
    format: {
      label: 'Format',
      value: 'CSV UTF-8, with Dutch or English headers',
    },
    required: {
      label: 'Required columns',
      value: 'Patient number, first name, last name, date of birth',
    },
    optional: {
      label: 'Optional columns',
      value: 'Prefix (tussenvoegsel), phone number, email, pharmacy',
    },
    limit: {label: 'Limit', value: '30,000 patients and 10 MB'},
    repeatTitle: 'You can import again',
    repeat:
      'We recognise patients by their number and update their details. Nobody is added twice or removed.',
  },
  preview: {
    title: 'Check the import',
    ready: 'No problems found. Nothing is saved until you confirm.',
    same: 'Everyone in this file is already up to date.',
    problemCount_one: '{{count}} row has a problem',
    problemCount_other: '{{count}} rows have a problem',
    fixProblems:
      'Nothing is imported until every row is right. Correct the file and choose it again.',
    ignoredColumns: 'Columns that we do not store: {{columns}}',
    partialList:
      'You see {{shownCount}} of {{rowCount}} rows, problems and changes first.',
  },
  done: {
    title: 'Import complete',
    createLetters: 'Create letters',
    message: 'New patients need an activation letter to start using Nabij.',
  },
  dateOrder: {
    label: 'How does this file write dates?',
    dayFirst: {label: 'Day first', example: '01/03/1952 is 1 March 1952'},
    monthFirst: {label: 'Month first', example: '01/03/1952 is 3 January 1952'},
  },
  outcomes: {
    problem: 'Problem',
    changed: 'Changed',
    added: 'New',
    unchanged: 'Unchanged',
  },
  columns: {
    patientNumber: 'Patient number',
    givenName: 'First name',
    familyNamePrefix: 'Prefix',
    familyName: 'Last name',
    birthDate: 'Date of birth',
    phone: 'Phone number',
    email: 'Email',
    pharmacyName: 'Pharmacy',
  },
  line: 'Line {{line}}',
  noName: 'No name',
  change: '{{column}}: {{oldValue}} becomes {{newValue}}',
  addition: '{{column}}: {{newValue}}',
  invalidValues: {
    birthDate:
      '“{{value}}” is not a date. Write it as 31-12-1952, or format the column as a date in your spreadsheet.',
    phone:
      '“{{value}}” is not a phone number. Keep one number in digits, or empty the cell.',
  },
  rowProblems: {
    extraCells:
      'This row has more cells than the header, from “{{value}}”. Remove the extra separator.',
    missing: '{{column}} is empty. Fill it in or remove the row.',
    invalid: '{{column}} “{{value}}” is not valid. Please correct it.',
    garbled:
      '{{column}} “{{value}}” has lost its accents. Export the list again as CSV UTF-8.',
    dateOutOfRange: '“{{value}}” is not between 1900 and today.',
    ambiguousDateOrder:
      '“{{value}}” can be read in two ways. Choose above whether the day or the month comes first.',
    ambiguousCentury:
      '“{{value}}” can be in two centuries. Write the year with 4 digits.',
    reversedDate:
      '“{{value}}” has day and month the other way round. Correct it, or choose the order above.',
    repeatedNumber:
      'Line {{value}} has the same patient number. Each patient needs their own.',
    otherPerson:
      'This number belongs to {{value}}. If that is the same person, first edit the details on their page.',
    otherNumber:
      'This patient is already registered with number {{value}}. Use that number, or change it on their page.',
    ambiguousPatient:
      'Several people have this name and date of birth. First enter number {{value}} on the right patient’s page.',
  },
  fileProblems: {
    encoding: {
      title: 'We cannot read this file',
      message:
        'Line {{line}} has characters that we do not recognise. Open the file in your spreadsheet, choose Save As and then “CSV UTF-8”.',
    },
    brokenQuotes: {
      title: 'A quotation mark is out of place',
      message:
        'Check the quotation marks on line {{line}}, or export the list again.',
    },
    missingColumns: {
      title: 'A column is missing',
      message:
        'We cannot find: {{columns}}. Put this name above the column, in Dutch or English.',
    },
    repeatedColumn: {
      title: 'A column appears twice',
      message: 'Two columns are called {{columns}}. Remove or rename one.',
    },
    noRows: {
      title: 'This file has no patients',
      message:
        'Export the list again, with a header and one row for each patient.',
    },
    tooManyRows: {
      title: 'This file is too long',
      message:
        'You can import {{maxRowCount}} patients at a time. Split the file and import each part.',
    },
  },
  errors: {
    import_has_problems:
      'Nothing was imported, because a row has a problem. Check the list again.',
  },
} as const;
