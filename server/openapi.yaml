openapi: 3.1.0
info:
  title: Nabij API
  version: 0.1.0
paths:
  /access-log:
    get:
      operationId: listAccessLog
      parameters:
      - in: query
        name: actorId
        schema:
          type: string
          format: uuid
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      - in: query
        name: subject
        schema:
          enum:
          - thread
          - attachment
          - record
          - repeatRequest
          - triageSession
          - appointment
          - profile
          type: string
          minLength: 1
      - in: query
        name: toDate
        schema:
          type: string
          format: date
      tags:
      - access-log
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessLogPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /access-log/export:
    get:
      operationId: exportAccessLog
      parameters:
      - in: query
        name: actorId
        schema:
          type: string
          format: uuid
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
      - in: query
        name: language
        schema:
          enum:
          - en
          - nl
          type: string
          default: en
          minLength: 1
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      - in: query
        name: subject
        schema:
          enum:
          - thread
          - attachment
          - record
          - repeatRequest
          - triageSession
          - appointment
          - profile
          type: string
          minLength: 1
      - in: query
        name: toDate
        schema:
          type: string
          format: date
      tags:
      - access-log
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /activate:
    post:
      operationId: activate
      tags:
      - activate
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingAccount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /activate/password:
    post:
      operationId: completeActivation
      tags:
      - activate
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivationPasswordRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /activation-letters:
    post:
      operationId: issueActivationLetters
      tags:
      - activation-letters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LetterSelectionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /activation-letters/recipients:
    get:
      operationId: listLetterRecipients
      parameters:
      - in: query
        name: group
        schema:
          enum:
          - notInvited
          - lapsed
          - pending
          type: string
          default: notInvited
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - activation-letters
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LetterRecipients'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}:
    get:
      operationId: getAppointment
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppointmentOverview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/cancel:
    post:
      operationId: cancelAppointment
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/outcome:
    post:
      operationId: concludeAppointment
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentOutcomeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /appointments/{appointmentId}/reschedule:
    post:
      operationId: rescheduleAppointment
      parameters:
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attachments:
    post:
      operationId: uploadAttachment
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attachments/{attachmentId}:
    get:
      operationId: downloadAttachment
      parameters:
      - in: path
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attachments/{attachmentId}/thumbnail:
    get:
      operationId: downloadThumbnail
      parameters:
      - in: path
        name: attachmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /health/live:
    get:
      operationId: checkLiveness
      tags:
      - health
      responses:
        '200':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /health/ready:
    get:
      operationId: checkReadiness
      tags:
      - health
      responses:
        '200':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /inbox:
    get:
      operationId: listInbox
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: filter
        schema:
          enum:
          - open
          - mine
          - gp
          - answered
          - closed
          type: string
          default: open
          minLength: 1
      tags:
      - inbox
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inbox/search:
    post:
      operationId: searchInbox
      tags:
      - inbox
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InboxSearchRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffThreadPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /login:
    post:
      operationId: login
      tags:
      - login
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /login/enrolment:
    post:
      operationId: startEnrolment
      tags:
      - login
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Enrolment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /logout:
    post:
      operationId: logout
      tags:
      - logout
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getAccount
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePreferences
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/devices:
    get:
      operationId: listDevices
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DevicePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/devices/{sessionId}:
    delete:
      operationId: signOutDevice
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/password:
    post:
      operationId: changePassword
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/push-token:
    put:
      operationId: registerPushToken
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removePushToken
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /medications/{medicationId}:
    put:
      operationId: updateMedication
      parameters:
      - in: path
        name: medicationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - medications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MedicationUpdateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMedication'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patient-imports:
    post:
      operationId: importPatients
      tags:
      - patient-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportCounts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patient-imports/preview:
    post:
      operationId: previewPatientImport
      tags:
      - patient-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients:
    get:
      operationId: searchPatients
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPatient
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPatientRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedPatient'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}:
    get:
      operationId: getPatient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePatient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPatientChangeRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientListItem'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/access-log:
    get:
      operationId: listAccessDays
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessDayPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/activation-code:
    post:
      operationId: issuePatientCode
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/activation-letter:
    post:
      operationId: printActivationLetter
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LetterCodeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/appointments:
    get:
      operationId: listAppointments
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: period
        schema:
          enum:
          - upcoming
          - past
          type: string
          default: upcoming
          minLength: 1
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppointmentPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: bookAppointment
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/devices:
    delete:
      operationId: signOutPatient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/home:
    get:
      operationId: getHome
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/medications:
    post:
      operationId: createMedication
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMedicationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMedication'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/message-recipient:
    get:
      operationId: getMessageRecipient
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageRecipient'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/proxy-grants:
    get:
      operationId: getFamilyAccess
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FamilyAccess'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: grantAccess
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProxyGrantRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/record:
    get:
      operationId: getRecord
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/record-entries:
    get:
      operationId: getStaffRecord
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffRecordPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createRecordEntry
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEntryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffRecordEntry'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/record/pdf:
    get:
      operationId: downloadRecordPdf
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - en
          - nl
          type: string
          default: en
          minLength: 1
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/repeat-requests:
    get:
      operationId: listPatientRepeats
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientRepeatsPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: submitRepeatRequest
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RepeatSubmissionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatRequest'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/summary:
    get:
      operationId: getPatientSummary
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/threads:
    get:
      operationId: listThreads
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/{patientId}/triage-sessions:
    post:
      operationId: submitTriageSession
      parameters:
      - in: path
        name: patientId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TriageSubmissionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedTriageSession'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /patients/duplicates:
    post:
      operationId: findDuplicatePatients
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatientIdentityRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientDuplicates'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /practice:
    patch:
      operationId: updatePractice
      tags:
      - practice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPracticeChangeRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Practice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /proxy-grants/{grantId}:
    delete:
      operationId: revokeAccess
      parameters:
      - in: path
        name: grantId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proxy-grants
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /record-drafts:
    get:
      operationId: listRecordDrafts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      tags:
      - record-drafts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordDraftPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /record-entries/{entryId}:
    put:
      operationId: updateRecordDraft
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - record-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftUpdateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffRecordEntry'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /record-entries/{entryId}/correct:
    post:
      operationId: correctRecordEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - record-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryCorrectionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffRecordEntry'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /record-entries/{entryId}/discard:
    post:
      operationId: discardRecordDraft
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - record-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordVersionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /record-entries/{entryId}/publish:
    post:
      operationId: publishRecordEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - record-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordVersionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffRecordEntry'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /record-entries/{entryId}/retract:
    post:
      operationId: retractRecordEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - record-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryRetractionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffRecordEntry'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /record-entries/{entryId}/revisions:
    get:
      operationId: listEntryRevisions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - record-entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntryRevisionPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /refresh:
    post:
      operationId: refresh
      tags:
      - refresh
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /repeat-requests:
    get:
      operationId: listRepeatQueue
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: stage
        schema:
          enum:
          - decide
          - prepare
          - done
          type: string
          default: decide
          minLength: 1
      tags:
      - repeat-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatQueuePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /repeat-requests/{requestId}:
    get:
      operationId: getRepeatReview
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - repeat-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatReview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /repeat-requests/{requestId}/decisions:
    post:
      operationId: decideRepeatItems
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - repeat-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RepeatDecisionsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatReview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /repeat-requests/{requestId}/ready:
    post:
      operationId: markRepeatItemsReady
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - repeat-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RepeatReadyRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatReview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /repeat-requests/{requestId}/staff-note:
    put:
      operationId: updateRepeatStaffNote
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - repeat-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RepeatStaffNoteRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatReview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /repeat-requests/{requestId}/withdraw:
    post:
      operationId: withdrawRepeatRequest
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - repeat-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepeatRequest'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /reply-templates:
    get:
      operationId: listReplyTemplates
      tags:
      - reply-templates
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyTemplateList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createReplyTemplate
      tags:
      - reply-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyTemplateFieldsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyTemplate'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /reply-templates/{templateId}:
    put:
      operationId: updateReplyTemplate
      parameters:
      - in: path
        name: templateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reply-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyTemplateFieldsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyTemplate'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteReplyTemplate
      parameters:
      - in: path
        name: templateId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reply-templates
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /schedule:
    get:
      operationId: getSchedule
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
      - in: query
        name: staffId
        schema:
          type: string
          format: uuid
      tags:
      - schedule
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleOverview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots:
    post:
      operationId: createSlot
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSlotRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Slot'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots/block:
    post:
      operationId: blockSlots
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotBlockRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotRangeResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots/free:
    get:
      operationId: listFreeSlots
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
      - in: query
        name: type
        schema:
          enum:
          - inPerson
          - video
          type: string
          minLength: 1
        required: true
      tags:
      - slots
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FreeSlotWeek'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots/pattern:
    post:
      operationId: createSlotPattern
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotPatternRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotPatternResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots/pattern/preview:
    post:
      operationId: previewSlotPattern
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotPatternRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotPatternResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots/range:
    get:
      operationId: summarizeSlotRange
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: staffId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - slots
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotRangeSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots/remove:
    post:
      operationId: removeSlots
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotRangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotRangeResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /slots/unblock:
    post:
      operationId: unblockSlots
      tags:
      - slots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotRangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotRangeResult'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /staff:
    get:
      operationId: listColleagues
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      tags:
      - staff
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ColleaguePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: addStaff
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewStaffRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AddedStaff'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /staff/{userId}:
    patch:
      operationId: updateStaff
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStaffChangeRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAccount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /staff/{userId}/activation-code:
    post:
      operationId: issueStaffCode
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedCode'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /staff/{userId}/second-factor:
    delete:
      operationId: resetStaffSecondFactor
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /staff/accounts:
    get:
      operationId: listStaffAccounts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      tags:
      - staff
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAccountPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /threads/{threadId}:
    get:
      operationId: getThread
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /threads/{threadId}/claim:
    post:
      operationId: claimThread
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimThreadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffThread'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /threads/{threadId}/close:
    post:
      operationId: closeThread
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CloseThreadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffThread'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /threads/{threadId}/forward:
    post:
      operationId: forwardThread
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForwardThreadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffThread'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /threads/{threadId}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /threads/{threadId}/read:
    post:
      operationId: markThreadRead
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadThreadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /threads/{threadId}/unassign:
    post:
      operationId: unassignThread
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffThread'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /triage/publication:
    get:
      operationId: getTriagePublication
      tags:
      - triage
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TriagePublicationStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: publishTriageSet
      tags:
      - triage
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublishTriageSetRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TriagePublicationStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /triage/question-set:
    get:
      operationId: getTriageQuestionSet
      tags:
      - triage
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TriageQuestionSet'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /triage/sessions:
    get:
      operationId: listTriageSessions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: status
        schema:
          enum:
          - unreviewed
          - reviewed
          type: string
          default: unreviewed
          minLength: 1
      tags:
      - triage
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TriageReviewPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /triage/sessions/{sessionId}:
    get:
      operationId: getTriageSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - triage
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TriageSession'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /triage/sessions/{sessionId}/review:
    post:
      operationId: reviewTriageSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - triage
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AccessDay:
      type: object
      properties:
        actorId:
          type: string
          format: uuid
        actorName:
          type: string
        actorRole:
          enum:
          - patient
          - assistant
          - gp
          - admin
          type: string
        date:
          type: string
          format: date
        lastAccessAt:
          type: string
          format: date-time
        opened:
          type: array
          items:
            enum:
            - thread
            - attachment
            - record
            - repeatRequest
            - triageSession
            - appointment
            - profile
            type: string
        changed:
          type: array
          items:
            enum:
            - thread
            - attachment
            - record
            - repeatRequest
            - triageSession
            - appointment
            - profile
            type: string
      required:
      - actorId
      - actorName
      - actorRole
      - changed
      - date
      - lastAccessAt
      - opened
    AccessDayPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccessDay'
      required:
      - next
      - results
    AccessLogEntry:
      type: object
      properties:
        id:
          type: integer
        createdAt:
          type: string
          format: date-time
        actorId:
          type: string
          format: uuid
        actorName:
          type: string
        actorRole:
          enum:
          - patient
          - assistant
          - gp
          - admin
          type: string
        subject:
          enum:
          - thread
          - attachment
          - record
          - repeatRequest
          - triageSession
          - appointment
          - profile
          type: string
        action:
          enum:
          - opened
          - changed
          type: string
        objectId:
          type:
          - string
          - 'null'
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
      required:
      - action
      - actorId
      - actorName
      - actorRole
      - createdAt
      - id
      - objectId
      - patientBirthDate
      - patientId
      - patientName
      - subject
    AccessLogPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccessLogEntry'
      required:
      - next
      - results
    Account:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        practice:
          $ref: '#/components/schemas/Practice'
        patients:
          type: array
          items:
            $ref: '#/components/schemas/RepresentedPatient'
      required:
      - patients
      - practice
      - user
    ActivationPasswordRequest:
      type: object
      properties:
        practiceCode:
          type: string
          minLength: 1
          pattern: ^[0-9]{8}$
        birthDate:
          type: string
          format: date
          description: Staff omit it
        code:
          type: string
          minLength: 1
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - code
      - password
      - practiceCode
    ActivationRequest:
      type: object
      properties:
        practiceCode:
          type: string
          minLength: 1
          pattern: ^[0-9]{8}$
        birthDate:
          type: string
          format: date
          description: Staff omit it
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
      - practiceCode
    AddedStaff:
      type: object
      properties:
        account:
          $ref: '#/components/schemas/StaffAccount'
        issuedCode:
          $ref: '#/components/schemas/IssuedCode'
      required:
      - account
      - issuedCode
    AffectedAppointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        patientName:
          type: string
        patientPhone:
          type: string
        isSignedIn:
          type: boolean
      required:
      - id
      - isSignedIn
      - patientName
      - patientPhone
      - start
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
        slotId:
          type:
          - string
          - 'null'
          format: uuid
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        type:
          enum:
          - inPerson
          - video
          type: string
        reason:
          type: string
        state:
          enum:
          - booked
          - cancelled
          - completed
          - noShow
          type: string
        cancelledBy:
          enum:
          - patient
          - practice
          - null
          type:
          - string
          - 'null'
        bookedByName:
          type: string
        triageSessionId:
          type:
          - string
          - 'null'
          format: uuid
        changeDeadline:
          type: string
          format: date-time
        completionOpensAt:
          type: string
          format: date-time
        videoOpensAt:
          type:
          - string
          - 'null'
          format: date-time
        videoClosesAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - bookedByName
      - cancelledBy
      - changeDeadline
      - completionOpensAt
      - durationMin
      - end
      - id
      - patientBirthDate
      - patientId
      - patientName
      - reason
      - slotId
      - staffId
      - staffName
      - start
      - state
      - triageSessionId
      - type
      - videoClosesAt
      - videoOpensAt
    AppointmentOutcomeRequest:
      type: object
      properties:
        state:
          enum:
          - completed
          - noShow
          type: string
      required:
      - state
    AppointmentOverview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
        slotId:
          type:
          - string
          - 'null'
          format: uuid
        staffId:
          type: string
          format: uuid
        staffName:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        type:
          enum:
          - inPerson
          - video
          type: string
        reason:
          type: string
        state:
          enum:
          - booked
          - cancelled
          - completed
          - noShow
          type: string
        cancelledBy:
          enum:
          - patient
          - practice
          - null
          type:
          - string
          - 'null'
        bookedByName:
          type: string
        triageSessionId:
          type:
          - string
          - 'null'
          format: uuid
        changeDeadline:
          type: string
          format: date-time
        completionOpensAt:
          type: string
          format: date-time
        videoOpensAt:
          type:
          - string
          - 'null'
          format: date-time
        videoClosesAt:
          type:
          - string
          - 'null'
          format: date-time
        waitingPatient:
          $ref: '#/components/schemas/WaitingPatient'
      required:
      - bookedByName
      - cancelledBy
      - changeDeadline
      - completionOpensAt
      - durationMin
      - end
      - id
      - patientBirthDate
      - patientId
      - patientName
      - reason
      - slotId
      - staffId
      - staffName
      - start
      - state
      - triageSessionId
      - type
      - videoClosesAt
      - videoOpensAt
    AppointmentPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
        isLimitReached:
          type: boolean
        maxFutureCount:
          type: integer
      required:
      - isLimitReached
      - maxFutureCount
      - next
      - patientBirthDate
      - patientName
      - results
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        mimeType:
          enum:
          - image/jpeg
          - image/png
          - application/pdf
          type: string
        sizeBytes:
          type: integer
        width:
          type:
          - integer
          - 'null'
        height:
          type:
          - integer
          - 'null'
      required:
      - fileName
      - height
      - id
      - mimeType
      - sizeBytes
      - width
    AttachmentUploadRequest:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        fileName:
          type: string
          description: Overrides the name of the `file` part.
      required:
      - file
      - patientId
    BookingRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 300
        triageSessionId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - reason
      - slotId
    CallPeer:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        name:
          type: string
        isProxy:
          type: boolean
        isPresent:
          type: boolean
        isMicrophoneOn:
          type: boolean
        isCameraOn:
          type: boolean
        joinedAt:
          type: string
          format: date-time
      required:
      - clientId
      - isCameraOn
      - isMicrophoneOn
      - isPresent
      - isProxy
      - joinedAt
      - name
    CallRecipient:
      type: object
      properties:
        recipientId:
          type: string
          format: uuid
      required:
      - recipientId
    CallRoom:
      type: object
      properties:
        recipientId:
          type: string
          format: uuid
        version:
          type: integer
        startedAt:
          type:
          - string
          - 'null'
          format: date-time
        closesAt:
          type: string
          format: date-time
        peer:
          oneOf:
          - $ref: '#/components/schemas/CallPeer'
          - type: 'null'
        rtcConfiguration:
          $ref: '#/components/schemas/RtcConfiguration'
      required:
      - closesAt
      - peer
      - recipientId
      - rtcConfiguration
      - startedAt
      - version
    CallSignalRequest:
      type: object
      properties:
        appointmentId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        type:
          enum:
          - join
          - update
          - start
          - leave
          - offer
          - answer
          - ice
          type: string
        isMicrophoneOn:
          type: boolean
        isCameraOn:
          type: boolean
        recipientId:
          type: string
          format: uuid
        negotiationId:
          type: integer
          maximum: 1000000
          minimum: 0
        sdp:
          type: string
          minLength: 1
          maxLength: 32000
        candidate:
          $ref: '#/components/schemas/IceCandidateRequest'
      required:
      - appointmentId
      - clientId
      - type
    ClaimThreadRequest:
      type: object
      properties:
        currentAssigneeId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - currentAssigneeId
    ClinicalBrief:
      type: object
      properties:
        allergies:
          type: array
          items:
            $ref: '#/components/schemas/EntryBrief'
        episodes:
          type: array
          items:
            $ref: '#/components/schemas/EntryBrief'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
        nextAppointment:
          oneOf:
          - $ref: '#/components/schemas/Appointment'
          - type: 'null'
      required:
      - allergies
      - episodes
      - medications
      - nextAppointment
    Clinician:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          enum:
          - patient
          - assistant
          - gp
          - admin
          type: string
        isBookable:
          type: boolean
      required:
      - id
      - isBookable
      - name
      - role
    CloseThreadRequest:
      type: object
      properties:
        seenUntil:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - seenUntil
    Colleague:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          enum:
          - assistant
          - gp
          - admin
          type: string
      required:
      - displayName
      - id
      - role
    ColleaguePage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
      required:
      - next
      - results
    CreatedPatient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        givenName:
          type: string
        familyName:
          type: string
        birthDate:
          type: string
          format: date
        patientNumber:
          type: string
        isActive:
          type: boolean
        activationState:
          enum:
          - notInvited
          - pending
          - locked
          - expired
          - activated
          type: string
        issuedCode:
          oneOf:
          - $ref: '#/components/schemas/IssuedCode'
          - type: 'null'
      required:
      - activationState
      - birthDate
      - familyName
      - givenName
      - id
      - isActive
      - issuedCode
      - patientNumber
    CredentialsRequest:
      type: object
      properties:
        username:
          type: string
          minLength: 1
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - password
      - username
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        createdAt:
          type: string
          format: date-time
        lastActiveAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastActiveAt
    DevicePage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
      required:
      - next
      - results
    DraftUpdateRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller saw.
        content:
          $ref: '#/components/schemas/EntryContentInputRequest'
        shouldPublish:
          type: boolean
          default: false
      required:
      - content
      - version
    Enrolment:
      type: object
      properties:
        secret:
          type: string
          description: Base32
        uri:
          type: string
          description: An otpauth URI
      required:
      - secret
      - uri
    EntryBrief:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - episode
          - allergy
          - lab
          - letter
          type: string
        title:
          type: string
        date:
          type: string
          format: date
      required:
      - date
      - id
      - kind
      - title
    EntryContent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        date:
          type: string
          format: date
        labValue:
          type: string
          description: Empty, or a number such as `6.0` or `<5`.
        labUnit:
          type: string
        referenceLow:
          type: string
        referenceHigh:
          type: string
        rangeStatus:
          enum:
          - below
          - within
          - above
          - null
          type:
          - string
          - 'null'
        attachmentId:
          type:
          - string
          - 'null'
          format: uuid
        attachmentFileName:
          type:
          - string
          - 'null'
        publishedAt:
          type:
          - string
          - 'null'
          format: date-time
        publishedByName:
          type:
          - string
          - 'null'
      required:
      - attachmentFileName
      - attachmentId
      - body
      - date
      - id
      - labUnit
      - labValue
      - publishedAt
      - publishedByName
      - rangeStatus
      - referenceHigh
      - referenceLow
      - title
    EntryContentInputRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          default: ''
          maxLength: 4000
        date:
          type: string
          format: date
        labValue:
          type: string
          default: ''
          maxLength: 24
        labUnit:
          type: string
          default: ''
          maxLength: 24
        referenceLow:
          type: string
          default: ''
          maxLength: 24
        referenceHigh:
          type: string
          default: ''
          maxLength: 24
        attachmentId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - date
      - title
    EntryCorrectionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller saw.
        content:
          $ref: '#/components/schemas/EntryContentInputRequest'
      required:
      - content
      - version
    EntryRetractionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller saw.
        reason:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - reason
      - version
    EntryRevisionPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/EntryContent'
      required:
      - next
      - results
    FamilyAccess:
      type: object
      properties:
        patientName:
          type: string
        terms:
          $ref: '#/components/schemas/GrantTerms'
        proxies:
          type: array
          items:
            $ref: '#/components/schemas/ProxyGrant'
        dependants:
          type: array
          items:
            $ref: '#/components/schemas/ProxyGrant'
      required:
      - dependants
      - patientName
      - proxies
      - terms
    ForwardThreadRequest:
      type: object
      properties:
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        assigneeId:
          type: string
          format: uuid
        recipientRole:
          enum:
          - assistant
          - gp
          type: string
        note:
          type: string
          maxLength: 2000
      required:
      - clientId
      - note
    FreeSlot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        durationMin:
          type: integer
        type:
          enum:
          - inPerson
          - video
          type: string
        staffName:
          type: string
        changeDeadline:
          type: string
          format: date-time
      required:
      - changeDeadline
      - durationMin
      - id
      - staffName
      - start
      - type
    FreeSlotWeek:
      type: object
      properties:
        weekStart:
          type: string
          format: date
        slots:
          type: array
          items:
            $ref: '#/components/schemas/FreeSlot'
        nextFreeDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - nextFreeDate
      - slots
      - weekStart
    GrantTerms:
      type: object
      properties:
        allowsParent:
          type: boolean
        parentNeedsConsent:
          type: boolean
        endsOn:
          type:
          - string
          - 'null'
          format: date
      required:
      - allowsParent
      - endsOn
      - parentNeedsConsent
    Home:
      type: object
      properties:
        unreadMessageCount:
          type: integer
        readyMedicineCount:
          type: integer
        nextAppointment:
          oneOf:
          - $ref: '#/components/schemas/Appointment'
          - type: 'null'
        otherProfiles:
          type: array
          items:
            $ref: '#/components/schemas/OtherProfile'
      required:
      - nextAppointment
      - otherProfiles
      - readyMedicineCount
      - unreadMessageCount
    IceCandidate:
      type: object
      properties:
        candidate:
          type: string
          maxLength: 1000
        sdpMid:
          type:
          - string
          - 'null'
          maxLength: 64
        sdpMLineIndex:
          type:
          - integer
          - 'null'
          maximum: 255
          minimum: 0
      required:
      - candidate
      - sdpMLineIndex
      - sdpMid
    IceCandidateRequest:
      type: object
      properties:
        candidate:
          type: string
          minLength: 1
          maxLength: 1000
        sdpMid:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 64
        sdpMLineIndex:
          type:
          - integer
          - 'null'
          maximum: 255
          minimum: 0
      required:
      - candidate
      - sdpMLineIndex
      - sdpMid
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
        username:
          type: string
        credential:
          type: string
      required:
      - credential
      - urls
      - username
    ImportChange:
      type: object
      properties:
        field:
          enum:
          - patientNumber
          - givenName
          - familyNamePrefix
          - familyName
          - birthDate
          - phone
          - email
          - pharmacyName
          type: string
        oldValue:
          type: string
        newValue:
          type: string
      required:
      - field
      - newValue
      - oldValue
    ImportCounts:
      type: object
      properties:
        added:
          type: integer
        changed:
          type: integer
        unchanged:
          type: integer
        problem:
          type: integer
      required:
      - added
      - changed
      - problem
      - unchanged
    ImportFileProblem:
      type: object
      properties:
        kind:
          enum:
          - encoding
          - brokenQuotes
          - missingColumns
          - repeatedColumn
          - noRows
          - tooManyRows
          type: string
        line:
          type:
          - integer
          - 'null'
        columns:
          type: array
          items:
            enum:
            - patientNumber
            - givenName
            - familyNamePrefix
            - familyName
            - birthDate
            - phone
            - email
            - pharmacyName
            type: string
        maxRowCount:
          type: integer
      required:
      - columns
      - kind
      - line
      - maxRowCount
    ImportPreview:
      type: object
      properties:
        fileProblem:
          oneOf:
          - $ref: '#/components/schemas/ImportFileProblem'
          - type: 'null'
        counts:
          $ref: '#/components/schemas/ImportCounts'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
          description: 'The first 500: problems, then changes'
        ignoredColumns:
          type: array
          items:
            type: string
        needsDateOrder:
          type: boolean
      required:
      - counts
      - fileProblem
      - ignoredColumns
      - needsDateOrder
      - rows
    ImportRow:
      type: object
      properties:
        line:
          type: integer
        outcome:
          enum:
          - problem
          - changed
          - added
          - unchanged
          type: string
        name:
          type: string
        birthDate:
          type:
          - string
          - 'null'
          format: date
        patientNumber:
          type: string
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowProblem'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportChange'
      required:
      - birthDate
      - changes
      - line
      - name
      - outcome
      - patientNumber
      - problems
    ImportRowProblem:
      type: object
      properties:
        kind:
          enum:
          - extraCells
          - missing
          - invalid
          - garbled
          - dateOutOfRange
          - ambiguousDateOrder
          - ambiguousCentury
          - reversedDate
          - repeatedNumber
          - otherPerson
          - otherNumber
          - ambiguousPatient
          type: string
        field:
          enum:
          - patientNumber
          - givenName
          - familyNamePrefix
          - familyName
          - birthDate
          - phone
          - email
          - pharmacyName
          - null
          type:
          - string
          - 'null'
        value:
          type: string
          description: The cell's text, or what the row conflicts with
      required:
      - field
      - kind
      - value
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dateOrder:
          enum:
          - dayFirst
          - monthFirst
          type: string
      required:
      - file
    InboxCounts:
      type: object
      properties:
        open:
          type: integer
        mine:
          type: integer
        gp:
          type: integer
      required:
      - gp
      - mine
      - open
    InboxPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffThread'
        counts:
          $ref: '#/components/schemas/InboxCounts'
      required:
      - counts
      - next
      - results
    InboxSearchRequest:
      type: object
      properties:
        cursor:
          type: string
          minLength: 1
          maxLength: 2000
        search:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - search
    IssuedCode:
      type: object
      properties:
        displayName:
          type: string
        username:
          type: string
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - displayName
      - expiresAt
      - username
    LetterCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[A-Z0-9]{4}(-[A-Z0-9]{4}){2}$
      required:
      - code
    LetterRecipients:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientListItem'
          description: At most one print run
        totalCount:
          type: integer
      required:
      - results
      - totalCount
    LetterSelectionRequest:
      type: object
      properties:
        patientIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - patientIds
    LoginRequest:
      type: object
      properties:
        username:
          type: string
          minLength: 1
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 256
        totpCode:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        deviceName:
          type: string
          maxLength: 100
      required:
      - password
      - username
    Medication:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        repeatable:
          type: boolean
      required:
      - dose
      - id
      - name
      - repeatable
    MedicationUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        dose:
          type: string
          minLength: 1
          maxLength: 200
        repeatable:
          type: boolean
        version:
          type: integer
          description: The version that the caller saw.
        isActive:
          type: boolean
      required:
      - dose
      - isActive
      - name
      - repeatable
      - version
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        clientId:
          type: string
        senderId:
          type: string
          format: uuid
        senderName:
          type: string
        senderRole:
          enum:
          - patient
          - assistant
          - gp
          - admin
          type: string
        isFromProxy:
          type: boolean
        isInternal:
          type: boolean
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        createdAt:
          type: string
          format: date-time
      required:
      - attachments
      - body
      - clientId
      - createdAt
      - id
      - isFromProxy
      - isInternal
      - senderId
      - senderName
      - senderRole
      - threadId
    MessagePage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        thread:
          $ref: '#/components/schemas/Thread'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
      required:
      - next
      - results
      - thread
    MessageRecipient:
      type: object
      properties:
        givenName:
          type: string
        familyName:
          type: string
        birthDate:
          type: string
          format: date
        isReachable:
          type: boolean
      required:
      - birthDate
      - familyName
      - givenName
      - isReachable
    NewEntryRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        kind:
          enum:
          - episode
          - allergy
          - lab
          - letter
          type: string
        content:
          $ref: '#/components/schemas/EntryContentInputRequest'
        shouldPublish:
          type: boolean
          default: false
      required:
      - clientId
      - content
      - kind
    NewMedicationRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        dose:
          type: string
          minLength: 1
          maxLength: 200
        repeatable:
          type: boolean
        clientId:
          type: string
          format: uuid
      required:
      - clientId
      - dose
      - name
      - repeatable
    NewMessageEvent:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - patientId
    NewPatientRequest:
      type: object
      properties:
        givenName:
          type: string
          minLength: 1
          maxLength: 100
        familyName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
        patientNumber:
          oneOf:
          - type: string
            pattern: ^[A-Za-z0-9][A-Za-z0-9./-]{0,31}$
          - type: string
            maxLength: 0
        phone:
          oneOf:
          - type: string
            maxLength: 20
            pattern: ^\+?[ ()-]*([0-9][ ()-]*){6,15}$
          - type: string
            maxLength: 0
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        pharmacyName:
          type: string
          maxLength: 100
        id:
          type: string
          format: uuid
          description: A retry with this id adds no patient
        shouldInvite:
          type: boolean
          description: Also issue a code
      required:
      - birthDate
      - familyName
      - givenName
    NewProxyGrantRequest:
      type: object
      properties:
        proxyPatientId:
          type: string
          format: uuid
        relationship:
          enum:
          - parent
          - carer
          type: string
        hasConsent:
          type: boolean
          default: false
      required:
      - proxyPatientId
      - relationship
    NewSlotRequest:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        type:
          enum:
          - inPerson
          - video
          type: string
        durationMin:
          type: integer
          maximum: 120
          minimum: 5
        start:
          type: string
          format: date-time
      required:
      - durationMin
      - staffId
      - start
      - type
    NewStaffRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A retry with this id adds no colleague
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        role:
          enum:
          - assistant
          - gp
          - admin
          type: string
      required:
      - displayName
      - role
    NewThreadRequest:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        subject:
          type: string
          maxLength: 100
        recipientRole:
          enum:
          - assistant
          - gp
          type: string
        triageSessionId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - patientId
    OpeningPeriod:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: 1 is Monday
        opens:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closes:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - closes
      - opens
      - weekday
    OpeningPeriodRequest:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 7
          minimum: 1
          description: 1 is Monday
        opens:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closes:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - closes
      - opens
      - weekday
    OtherProfile:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        unreadMessageCount:
          type: integer
      required:
      - patientId
      - unreadMessageCount
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - currentPassword
      - newPassword
    PatchedPatientChangeRequest:
      type: object
      properties:
        givenName:
          type: string
          minLength: 1
          maxLength: 100
        familyName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
        patientNumber:
          oneOf:
          - type: string
            pattern: ^[A-Za-z0-9][A-Za-z0-9./-]{0,31}$
          - type: string
            maxLength: 0
        phone:
          oneOf:
          - type: string
            maxLength: 20
            pattern: ^\+?[ ()-]*([0-9][ ()-]*){6,15}$
          - type: string
            maxLength: 0
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        pharmacyName:
          type: string
          maxLength: 100
        isActive:
          type: boolean
      required: []
    PatchedPracticeChangeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        phone:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^\+?[ ()-]*([0-9][ ()-]*){6,15}$
        outOfHoursPhone:
          oneOf:
          - type: string
            maxLength: 20
            pattern: ^\+?[ ()-]*([0-9][ ()-]*){6,15}$
          - type: string
            maxLength: 0
        address:
          type: string
          maxLength: 200
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningPeriodRequest'
          maxItems: 21
        replyTimeWorkingDays:
          type: integer
          maximum: 5
          minimum: 1
        requiresSecondFactor:
          type: boolean
      required: []
    PatchedPreferencesRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - nl
          type: string
        notificationsEnabled:
          type: boolean
      required: []
    PatchedStaffChangeRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 100
        role:
          enum:
          - assistant
          - gp
          - admin
          type: string
        isActive:
          type: boolean
      required: []
    PatientDuplicates:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientListItem'
      required:
      - results
    PatientIdentityRequest:
      type: object
      properties:
        givenName:
          type: string
          minLength: 1
          maxLength: 100
        familyName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
      required:
      - birthDate
      - familyName
      - givenName
    PatientListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        givenName:
          type: string
        familyName:
          type: string
        birthDate:
          type: string
          format: date
        patientNumber:
          type: string
        isActive:
          type: boolean
        activationState:
          enum:
          - notInvited
          - pending
          - locked
          - expired
          - activated
          type: string
      required:
      - activationState
      - birthDate
      - familyName
      - givenName
      - id
      - isActive
      - patientNumber
    PatientPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientListItem'
      required:
      - next
      - results
    PatientProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        givenName:
          type: string
        familyName:
          type: string
        birthDate:
          type: string
          format: date
        patientNumber:
          type: string
        isActive:
          type: boolean
        activationState:
          enum:
          - notInvited
          - pending
          - locked
          - expired
          - activated
          type: string
        codeStatus:
          enum:
          - pending
          - locked
          - expired
          - null
          type:
          - string
          - 'null'
        codeExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        phone:
          type: string
        email:
          type: string
        pharmacyName:
          type: string
        username:
          type:
          - string
          - 'null'
        deviceCount:
          type: integer
        clinical:
          oneOf:
          - $ref: '#/components/schemas/ClinicalBrief'
          - type: 'null'
          description: Null for an admin
      required:
      - activationState
      - birthDate
      - clinical
      - codeExpiresAt
      - codeStatus
      - deviceCount
      - email
      - familyName
      - givenName
      - id
      - isActive
      - patientNumber
      - pharmacyName
      - phone
      - username
    PatientRepeatsPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/RepeatRequest'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/RepeatMedication'
      required:
      - medications
      - next
      - results
    PatientSummary:
      type: object
      properties:
        allergies:
          type: array
          items:
            $ref: '#/components/schemas/EntryBrief'
        episodes:
          type: array
          items:
            $ref: '#/components/schemas/EntryBrief'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
        nextAppointment:
          oneOf:
          - $ref: '#/components/schemas/Appointment'
          - type: 'null'
        id:
          type: string
          format: uuid
        givenName:
          type: string
        familyName:
          type: string
        birthDate:
          type: string
          format: date
        phone:
          type: string
      required:
      - allergies
      - birthDate
      - episodes
      - familyName
      - givenName
      - id
      - medications
      - nextAppointment
      - phone
    PendingAccount:
      type: object
      properties:
        username:
          type: string
        displayName:
          type: string
        practiceName:
          type: string
        isPasswordReset:
          type: boolean
      required:
      - displayName
      - isPasswordReset
      - practiceName
      - username
    Practice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        agbCode:
          type: string
        phone:
          type: string
        outOfHoursPhone:
          type: string
        address:
          type: string
        timezone:
          type: string
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningPeriod'
        replyTimeWorkingDays:
          type: integer
        requiresSecondFactor:
          type: boolean
      required:
      - address
      - agbCode
      - id
      - name
      - openingHours
      - outOfHoursPhone
      - phone
      - replyTimeWorkingDays
      - requiresSecondFactor
      - timezone
    ProxyGrant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        proxyPatientId:
          type: string
          format: uuid
        proxyName:
          type: string
        relationship:
          enum:
          - parent
          - carer
          type: string
        hasConsent:
          type: boolean
        grantedByName:
          type: string
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - createdAt
      - expiresAt
      - grantedByName
      - hasConsent
      - id
      - patientId
      - patientName
      - proxyName
      - proxyPatientId
      - relationship
    PublishTriageSetRequest:
      type: object
      properties:
        questionSetId:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - questionSetId
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9:_-]+$
        platform:
          enum:
          - android
          - ios
          type: string
      required:
      - platform
      - token
    QueuedRepeat:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        note:
          type: string
        status:
          enum:
          - submitted
          - approved
          - rejected
          - ready
          - withdrawn
          type: string
        canWithdraw:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/RepeatItem'
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
        isPatientActive:
          type: boolean
        staffNote:
          type: string
      required:
      - canWithdraw
      - createdAt
      - id
      - isPatientActive
      - items
      - note
      - patientBirthDate
      - patientId
      - patientName
      - staffNote
      - status
      - updatedAt
    ReadThreadRequest:
      type: object
      properties:
        seenUntil:
          type: string
          format: date-time
          description: '`createdAt` of the newest message shown.'
      required:
      - seenUntil
    RecordBrief:
      type: object
      properties:
        allergies:
          type: array
          items:
            $ref: '#/components/schemas/EntryBrief'
        episodes:
          type: array
          items:
            $ref: '#/components/schemas/EntryBrief'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
      required:
      - allergies
      - episodes
      - medications
    RecordDraft:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        kind:
          enum:
          - episode
          - allergy
          - lab
          - letter
          type: string
        title:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedByName:
          type: string
      required:
      - createdAt
      - id
      - kind
      - patientId
      - patientName
      - title
      - updatedByName
    RecordDraftPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecordDraft'
        totalCount:
          type: integer
      required:
      - next
      - results
      - totalCount
    RecordEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        date:
          type: string
          format: date
        labValue:
          type: string
          description: Empty, or a number such as `6.0` or `<5`.
        labUnit:
          type: string
        referenceLow:
          type: string
        referenceHigh:
          type: string
        rangeStatus:
          enum:
          - below
          - within
          - above
          - null
          type:
          - string
          - 'null'
        attachmentId:
          type:
          - string
          - 'null'
          format: uuid
        attachmentFileName:
          type:
          - string
          - 'null'
        publishedAt:
          type:
          - string
          - 'null'
          format: date-time
        publishedByName:
          type:
          - string
          - 'null'
        kind:
          enum:
          - episode
          - allergy
          - lab
          - letter
          type: string
        isCorrected:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - attachmentFileName
      - attachmentId
      - body
      - createdAt
      - date
      - id
      - isCorrected
      - kind
      - labUnit
      - labValue
      - publishedAt
      - publishedByName
      - rangeStatus
      - referenceHigh
      - referenceLow
      - title
    RecordPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecordEntry'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/Medication'
        retrievedAt:
          type: string
          format: date-time
      required:
      - medications
      - next
      - results
      - retrievedAt
    RecordVersionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller saw.
      required:
      - version
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refresh
    RelayedSignal:
      type: object
      properties:
        recipientId:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        type:
          enum:
          - offer
          - answer
          - ice
          type: string
        negotiationId:
          type: integer
        sdp:
          type:
          - string
          - 'null'
        candidate:
          oneOf:
          - $ref: '#/components/schemas/IceCandidate'
          - type: 'null'
      required:
      - candidate
      - negotiationId
      - recipientId
      - sdp
      - senderId
      - type
    RepeatDecisionRequest:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        status:
          enum:
          - approved
          - rejected
          type: string
        reason:
          type: string
          default: ''
          maxLength: 500
        acknowledgedVersion:
          type:
          - integer
          - 'null'
          description: The `medicationVersion` whose `medicationChange` the GP has
            confirmed.
      required:
      - itemId
      - status
    RepeatDecisionsRequest:
      type: object
      properties:
        decisions:
          type: array
          items:
            $ref: '#/components/schemas/RepeatDecisionRequest'
          maxItems: 50
          minItems: 1
      required:
      - decisions
    RepeatItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        medicationId:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        requestedName:
          type: string
        requestedDose:
          type: string
        status:
          enum:
          - submitted
          - approved
          - rejected
          - ready
          - withdrawn
          type: string
        reason:
          type: string
        decidedAt:
          type:
          - string
          - 'null'
          format: date-time
        decidedByName:
          type:
          - string
          - 'null'
        readyAt:
          type:
          - string
          - 'null'
          format: date-time
        isAwaitingCollection:
          type: boolean
      required:
      - decidedAt
      - decidedByName
      - dose
      - id
      - isAwaitingCollection
      - medicationId
      - name
      - readyAt
      - reason
      - requestedDose
      - requestedName
      - status
    RepeatMedication:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        repeatable:
          type: boolean
        openRequestAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - dose
      - id
      - name
      - openRequestAt
      - repeatable
    RepeatQueuePage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueuedRepeat'
        decideCount:
          type: integer
        prepareCount:
          type: integer
      required:
      - decideCount
      - next
      - prepareCount
      - results
    RepeatReadyRequest:
      type: object
      properties:
        itemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
          minItems: 1
      required:
      - itemIds
    RepeatRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        note:
          type: string
        status:
          enum:
          - submitted
          - approved
          - rejected
          - ready
          - withdrawn
          type: string
        canWithdraw:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/RepeatItem'
      required:
      - canWithdraw
      - createdAt
      - id
      - items
      - note
      - patientId
      - status
      - updatedAt
    RepeatReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        note:
          type: string
        status:
          enum:
          - submitted
          - approved
          - rejected
          - ready
          - withdrawn
          type: string
        canWithdraw:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/RepeatReviewItem'
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
        isPatientActive:
          type: boolean
        staffNote:
          type: string
        pharmacyName:
          type: string
        requestedByName:
          type: string
        isFromProxy:
          type: boolean
        staffNoteByName:
          type:
          - string
          - 'null'
        record:
          $ref: '#/components/schemas/RecordBrief'
      required:
      - canWithdraw
      - createdAt
      - id
      - isFromProxy
      - isPatientActive
      - items
      - note
      - patientBirthDate
      - patientId
      - patientName
      - pharmacyName
      - record
      - requestedByName
      - staffNote
      - staffNoteByName
      - status
      - updatedAt
    RepeatReviewItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        medicationId:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        requestedName:
          type: string
        requestedDose:
          type: string
        status:
          enum:
          - submitted
          - approved
          - rejected
          - ready
          - withdrawn
          type: string
        reason:
          type: string
        decidedAt:
          type:
          - string
          - 'null'
          format: date-time
        decidedByName:
          type:
          - string
          - 'null'
        readyAt:
          type:
          - string
          - 'null'
          format: date-time
        isAwaitingCollection:
          type: boolean
        previousRequestAt:
          type:
          - string
          - 'null'
          format: date-time
        previousStatus:
          enum:
          - submitted
          - approved
          - rejected
          - ready
          - withdrawn
          - null
          type:
          - string
          - 'null'
        medicationChange:
          enum:
          - stopped
          - changed
          - notRepeatable
          - null
          type:
          - string
          - 'null'
        medicationVersion:
          type: integer
        currentName:
          type: string
        currentDose:
          type: string
      required:
      - currentDose
      - currentName
      - decidedAt
      - decidedByName
      - dose
      - id
      - isAwaitingCollection
      - medicationChange
      - medicationId
      - medicationVersion
      - name
      - previousRequestAt
      - previousStatus
      - readyAt
      - reason
      - requestedDose
      - requestedName
      - status
    RepeatStaffNoteRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 500
        previousNote:
          type: string
          description: The note that the caller saw.
          maxLength: 500
      required:
      - note
      - previousNote
    RepeatSubmissionRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        medicationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
          minItems: 1
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - clientId
      - medicationIds
    ReplyTemplate:
      type: object
      properties:
        title:
          type: string
          maxLength: 60
        body:
          type: string
          maxLength: 2000
        id:
          type: string
          format: uuid
      required:
      - body
      - id
      - title
    ReplyTemplateFieldsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
      - title
    ReplyTemplateList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReplyTemplate'
      required:
      - results
    RepresentedPatient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        givenName:
          type: string
        familyName:
          type: string
        birthDate:
          type: string
          format: date
        pharmacyName:
          type: string
        isSelf:
          type: boolean
      required:
      - birthDate
      - familyName
      - givenName
      - id
      - isSelf
      - pharmacyName
    RescheduleRequest:
      type: object
      properties:
        slotId:
          type: string
          format: uuid
      required:
      - slotId
    ResourceUpdate:
      type: object
      properties:
        resource:
          enum:
          - account
          - appointments
          - patients
          - record
          - repeats
          - slots
          - staff
          - templates
          - triage
          type: string
        patientId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - patientId
      - resource
    RtcConfiguration:
      type: object
      properties:
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
        iceTransportPolicy:
          enum:
          - all
          - relay
          type: string
      required:
      - iceServers
      - iceTransportPolicy
    SavedTriageSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        outcome:
          enum:
          - selfcare
          - chat
          - book
          - callPractice
          - emergency
          type: string
      required:
      - id
      - outcome
    ScheduleOverview:
      type: object
      properties:
        clinicians:
          type: array
          items:
            $ref: '#/components/schemas/Clinician'
        staffId:
          type:
          - string
          - 'null'
          format: uuid
        weekStart:
          type: string
          format: date
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        waitingPatients:
          type: array
          items:
            $ref: '#/components/schemas/WaitingPatient'
      required:
      - clinicians
      - slots
      - staffId
      - waitingPatients
      - weekStart
    SendMessageRequest:
      type: object
      properties:
        threadId:
          type: string
          format: uuid
        clientId:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          maxLength: 2000
        attachmentIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        isInternal:
          type: boolean
        seenUntil:
          type:
          - string
          - 'null'
          format: date-time
          description: 'For a staff reply: `createdAt` of the newest non-internal
            message shown.'
        newThread:
          allOf:
          - $ref: '#/components/schemas/NewThreadRequest'
          description: Creates the thread with id `threadId` unless it exists.
      required:
      - body
      - clientId
      - threadId
    SentMessage:
      type: object
      properties:
        message:
          $ref: '#/components/schemas/Message'
        thread:
          $ref: '#/components/schemas/Thread'
      required:
      - message
      - thread
    Slot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        staffId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        type:
          enum:
          - inPerson
          - video
          type: string
        state:
          enum:
          - free
          - booked
          - blocked
          type: string
        appointment:
          oneOf:
          - $ref: '#/components/schemas/SlotAppointment'
          - type: 'null'
      required:
      - appointment
      - durationMin
      - end
      - id
      - staffId
      - start
      - state
      - type
    SlotAppointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slotId:
          type: string
          format: uuid
        state:
          enum:
          - booked
          - cancelled
          - completed
          - noShow
          type: string
        patientName:
          type: string
      required:
      - id
      - patientName
      - slotId
      - state
    SlotBlockRequest:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        cancelAppointmentIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - end
      - staffId
      - start
    SlotPatternDay:
      type: object
      properties:
        date:
          type: string
          format: date
        slotCount:
          type: integer
      required:
      - date
      - slotCount
    SlotPatternRequest:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        type:
          enum:
          - inPerson
          - video
          type: string
        durationMin:
          type: integer
          maximum: 120
          minimum: 5
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        weekdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
          minItems: 1
        startTime:
          type: string
          format: time
        endTime:
          type: string
          format: time
      required:
      - durationMin
      - endDate
      - endTime
      - staffId
      - startDate
      - startTime
      - type
      - weekdays
    SlotPatternResult:
      type: object
      properties:
        newCount:
          type: integer
        overlapCount:
          type: integer
        pastCount:
          type: integer
        days:
          type: array
          items:
            $ref: '#/components/schemas/SlotPatternDay'
      required:
      - days
      - newCount
      - overlapCount
      - pastCount
    SlotRangeRequest:
      type: object
      properties:
        staffId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - staffId
      - start
    SlotRangeResult:
      type: object
      properties:
        slotCount:
          type: integer
      required:
      - slotCount
    SlotRangeSummary:
      type: object
      properties:
        freeCount:
          type: integer
        blockedCount:
          type: integer
        bookedCount:
          type: integer
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/AffectedAppointment'
      required:
      - appointments
      - blockedCount
      - bookedCount
      - freeCount
    StaffAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          enum:
          - assistant
          - gp
          - admin
          type: string
        activationState:
          enum:
          - notInvited
          - pending
          - locked
          - expired
          - activated
          type: string
        codeStatus:
          enum:
          - pending
          - locked
          - expired
          - null
          type:
          - string
          - 'null'
        codeExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        username:
          type: string
        isActive:
          type: boolean
        hasSecondFactor:
          type: boolean
      required:
      - activationState
      - codeExpiresAt
      - codeStatus
      - displayName
      - hasSecondFactor
      - id
      - isActive
      - role
      - username
    StaffAccountPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffAccount'
      required:
      - next
      - results
    StaffMedication:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dose:
          type: string
        repeatable:
          type: boolean
        patientId:
          type: string
          format: uuid
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        updatedByName:
          type: string
        isActive:
          type: boolean
      required:
      - dose
      - id
      - isActive
      - name
      - patientId
      - repeatable
      - updatedAt
      - updatedByName
      - version
    StaffRecordEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        date:
          type: string
          format: date
        labValue:
          type: string
          description: Empty, or a number such as `6.0` or `<5`.
        labUnit:
          type: string
        referenceLow:
          type: string
        referenceHigh:
          type: string
        rangeStatus:
          enum:
          - below
          - within
          - above
          - null
          type:
          - string
          - 'null'
        attachmentId:
          type:
          - string
          - 'null'
          format: uuid
        attachmentFileName:
          type:
          - string
          - 'null'
        publishedAt:
          type:
          - string
          - 'null'
          format: date-time
        publishedByName:
          type:
          - string
          - 'null'
        kind:
          enum:
          - episode
          - allergy
          - lab
          - letter
          type: string
        isCorrected:
          type: boolean
        createdAt:
          type: string
          format: date-time
        patientId:
          type: string
          format: uuid
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        updatedByName:
          type: string
        status:
          enum:
          - draft
          - published
          - retracted
          type: string
        retractionReason:
          type: string
      required:
      - attachmentFileName
      - attachmentId
      - body
      - createdAt
      - date
      - id
      - isCorrected
      - kind
      - labUnit
      - labValue
      - patientId
      - publishedAt
      - publishedByName
      - rangeStatus
      - referenceHigh
      - referenceLow
      - retractionReason
      - status
      - title
      - updatedAt
      - updatedByName
      - version
    StaffRecordPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffRecordEntry'
        medications:
          type: array
          items:
            $ref: '#/components/schemas/StaffMedication'
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
      required:
      - medications
      - next
      - patientBirthDate
      - patientName
      - results
    StaffThread:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        subject:
          type: string
        recipientRole:
          enum:
          - assistant
          - gp
          type: string
        status:
          enum:
          - open
          - answered
          - closed
          type: string
        unreadForPatient:
          type: integer
        updatedAt:
          type: string
          format: date-time
          description: Increases with each change.
        lastMessageAt:
          type: string
          format: date-time
        preview:
          type: string
        previewSenderId:
          type: string
          format: uuid
        previewSenderName:
          type: string
        previewSenderRole:
          enum:
          - patient
          - assistant
          - gp
          - admin
          type: string
        previewIsFromProxy:
          type: boolean
        previewAttachmentCount:
          type: integer
        staff:
          $ref: '#/components/schemas/ThreadStaffDetails'
      required:
      - id
      - lastMessageAt
      - patientId
      - preview
      - previewAttachmentCount
      - previewIsFromProxy
      - previewSenderId
      - previewSenderName
      - previewSenderRole
      - recipientRole
      - staff
      - status
      - subject
      - unreadForPatient
      - updatedAt
    StaffThreadPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/StaffThread'
      required:
      - next
      - results
    Thread:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        subject:
          type: string
        recipientRole:
          enum:
          - assistant
          - gp
          type: string
        status:
          enum:
          - open
          - answered
          - closed
          type: string
        unreadForPatient:
          type: integer
        updatedAt:
          type: string
          format: date-time
          description: Increases with each change.
        lastMessageAt:
          type: string
          format: date-time
        preview:
          type: string
        previewSenderId:
          type: string
          format: uuid
        previewSenderName:
          type: string
        previewSenderRole:
          enum:
          - patient
          - assistant
          - gp
          - admin
          type: string
        previewIsFromProxy:
          type: boolean
        previewAttachmentCount:
          type: integer
        staff:
          allOf:
          - $ref: '#/components/schemas/ThreadStaffDetails'
          description: Sent to staff only.
      required:
      - id
      - lastMessageAt
      - patientId
      - preview
      - previewAttachmentCount
      - previewIsFromProxy
      - previewSenderId
      - previewSenderName
      - previewSenderRole
      - recipientRole
      - status
      - subject
      - unreadForPatient
      - updatedAt
    ThreadPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
      required:
      - next
      - results
    ThreadStaffDetails:
      type: object
      properties:
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        assigneeName:
          type:
          - string
          - 'null'
        waitingSince:
          type:
          - string
          - 'null'
          format: date-time
        forwardedById:
          type:
          - string
          - 'null'
          format: uuid
        patientReadUntil:
          type:
          - string
          - 'null'
          format: date-time
        triageSessionId:
          type:
          - string
          - 'null'
          format: uuid
        patientGivenName:
          type: string
        patientFamilyName:
          type: string
        patientBirthDate:
          type: string
          format: date
      required:
      - assigneeId
      - assigneeName
      - forwardedById
      - patientBirthDate
      - patientFamilyName
      - patientGivenName
      - patientReadUntil
      - triageSessionId
      - waitingSince
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    TriageAnswerRequest:
      type: object
      properties:
        questionId:
          type: string
          minLength: 1
          maxLength: 64
        value:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - questionId
      - value
    TriageAppointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        isCancelled:
          type: boolean
      required:
      - id
      - isCancelled
      - start
    TriageFlow:
      type: object
      properties:
        id:
          type: string
        title:
          $ref: '#/components/schemas/TriageText'
        minimumOutcome:
          enum:
          - selfcare
          - chat
          - book
          - callPractice
          - emergency
          - null
          type:
          - string
          - 'null'
        questionIds:
          type: array
          items:
            type: string
        advice:
          type: array
          items:
            $ref: '#/components/schemas/TriageText'
        contactIf:
          type: array
          items:
            $ref: '#/components/schemas/TriageText'
      required:
      - advice
      - contactIf
      - id
      - minimumOutcome
      - questionIds
      - title
    TriageGroup:
      type: object
      properties:
        id:
          type: string
        title:
          $ref: '#/components/schemas/TriageText'
        icon:
          type: string
      required:
      - icon
      - id
      - title
    TriageOption:
      type: object
      properties:
        id:
          type: string
        text:
          $ref: '#/components/schemas/TriageText'
        fromMonths:
          type:
          - integer
          - 'null'
        underMonths:
          type:
          - integer
          - 'null'
        outcome:
          enum:
          - selfcare
          - chat
          - book
          - callPractice
          - emergency
          - null
          type:
          - string
          - 'null'
        goTo:
          type:
          - string
          - 'null'
        groupId:
          type:
          - string
          - 'null'
        showsCrisisLine:
          type: boolean
        note:
          oneOf:
          - $ref: '#/components/schemas/TriageText'
          - type: 'null'
      required:
      - fromMonths
      - goTo
      - groupId
      - id
      - note
      - outcome
      - showsCrisisLine
      - text
      - underMonths
    TriagePublication:
      type: object
      properties:
        questionSetId:
          type: string
        publishedAt:
          type: string
          format: date-time
        publishedByName:
          type: string
      required:
      - publishedAt
      - publishedByName
      - questionSetId
    TriagePublicationStatus:
      type: object
      properties:
        latestSet:
          $ref: '#/components/schemas/TriageQuestionSet'
        publication:
          oneOf:
          - $ref: '#/components/schemas/TriagePublication'
          - type: 'null'
      required:
      - latestSet
      - publication
    TriageQuestion:
      type: object
      properties:
        id:
          type: string
        text:
          $ref: '#/components/schemas/TriageText'
        fromMonths:
          type:
          - integer
          - 'null'
        underMonths:
          type:
          - integer
          - 'null'
        help:
          oneOf:
          - $ref: '#/components/schemas/TriageText'
          - type: 'null'
        options:
          type: array
          items:
            $ref: '#/components/schemas/TriageOption'
      required:
      - fromMonths
      - help
      - id
      - options
      - text
      - underMonths
    TriageQuestionSet:
      type: object
      properties:
        id:
          type: string
        startFlowId:
          enum:
          - start
          - unpublished
          type: string
        groups:
          type: array
          items:
            $ref: '#/components/schemas/TriageGroup'
        flows:
          type: array
          items:
            $ref: '#/components/schemas/TriageFlow'
        questions:
          type: array
          items:
            $ref: '#/components/schemas/TriageQuestion'
      required:
      - flows
      - groups
      - id
      - questions
      - startFlowId
    TriageReviewPage:
      type: object
      properties:
        next:
          type:
          - string
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/TriageSessionSummary'
        unreviewedCount:
          type: integer
        urgentCount:
          type: integer
      required:
      - next
      - results
      - unreviewedCount
      - urgentCount
    TriageSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        outcome:
          enum:
          - selfcare
          - chat
          - book
          - callPractice
          - emergency
          type: string
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
        questionSetId:
          type: string
        complaint:
          oneOf:
          - $ref: '#/components/schemas/TriageText'
          - type: 'null'
        decidingAnswer:
          oneOf:
          - $ref: '#/components/schemas/TriageText'
          - type: 'null'
        createdAt:
          type: string
          format: date-time
        reviewedAt:
          type:
          - string
          - 'null'
          format: date-time
        answers:
          type: array
          items:
            $ref: '#/components/schemas/TriageSessionAnswer'
        threadId:
          type:
          - string
          - 'null'
          format: uuid
        appointment:
          oneOf:
          - $ref: '#/components/schemas/TriageAppointment'
          - type: 'null'
        patientPhone:
          type: string
          description: Empty unless the caller is staff
        proxyName:
          type:
          - string
          - 'null'
        reviewedByName:
          type:
          - string
          - 'null'
      required:
      - answers
      - appointment
      - complaint
      - createdAt
      - decidingAnswer
      - id
      - outcome
      - patientBirthDate
      - patientId
      - patientName
      - patientPhone
      - proxyName
      - questionSetId
      - reviewedAt
      - reviewedByName
      - threadId
    TriageSessionAnswer:
      type: object
      properties:
        questionId:
          type: string
        value:
          type: string
        question:
          $ref: '#/components/schemas/TriageText'
        answer:
          $ref: '#/components/schemas/TriageText'
        otherOptions:
          type: array
          items:
            $ref: '#/components/schemas/TriageText'
        outcome:
          enum:
          - selfcare
          - chat
          - book
          - callPractice
          - emergency
          - null
          type:
          - string
          - 'null'
      required:
      - answer
      - otherOptions
      - outcome
      - question
      - questionId
      - value
    TriageSessionSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        outcome:
          enum:
          - selfcare
          - chat
          - book
          - callPractice
          - emergency
          type: string
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientBirthDate:
          type: string
          format: date
        questionSetId:
          type: string
        complaint:
          oneOf:
          - $ref: '#/components/schemas/TriageText'
          - type: 'null'
        decidingAnswer:
          oneOf:
          - $ref: '#/components/schemas/TriageText'
          - type: 'null'
        createdAt:
          type: string
          format: date-time
        reviewedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - complaint
      - createdAt
      - decidingAnswer
      - id
      - outcome
      - patientBirthDate
      - patientId
      - patientName
      - questionSetId
      - reviewedAt
    TriageSubmissionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        questionSetId:
          type: string
          minLength: 1
          maxLength: 64
        startFlowId:
          enum:
          - start
          - unpublished
          type: string
          default: start
        answers:
          type: array
          items:
            $ref: '#/components/schemas/TriageAnswerRequest'
          maxItems: 10
          minItems: 1
      required:
      - answers
      - id
      - questionSetId
    TriageText:
      type: object
      properties:
        en:
          type: string
        nl:
          type: string
      required:
      - en
      - nl
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        username:
          type: string
        role:
          enum:
          - patient
          - assistant
          - gp
          - admin
          type: string
        displayName:
          type: string
        language:
          enum:
          - en
          - nl
          type: string
        notificationsEnabled:
          type: boolean
      required:
      - displayName
      - id
      - language
      - notificationsEnabled
      - role
      - username
    WaitingPatient:
      type: object
      properties:
        appointmentId:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        patientName:
          type: string
        staffName:
          type: string
        participantName:
          type: string
        isProxy:
          type: boolean
        joinedAt:
          type: string
          format: date-time
      required:
      - appointmentId
      - isProxy
      - joinedAt
      - participantName
      - patientName
      - staffName
      - start
    ClientEvents:
      type: object
      properties:
        call:signal:
          type: object
          properties:
            request:
              $ref: '#/components/schemas/CallSignalRequest'
            response:
              $ref: '#/components/schemas/CallRoom'
          required:
          - request
          - response
        message:send:
          type: object
          properties:
            request:
              $ref: '#/components/schemas/SendMessageRequest'
            response:
              $ref: '#/components/schemas/SentMessage'
          required:
          - request
          - response
      required:
      - call:signal
      - message:send
    ServerEvents:
      type: object
      properties:
        resource:update:
          $ref: '#/components/schemas/ResourceUpdate'
        call:signal:
          $ref: '#/components/schemas/RelayedSignal'
        call:room:
          $ref: '#/components/schemas/CallRoom'
        call:replaced:
          $ref: '#/components/schemas/CallRecipient'
        message:new:
          $ref: '#/components/schemas/NewMessageEvent'
        thread:update:
          $ref: '#/components/schemas/Thread'
      required:
      - resource:update
      - call:signal
      - call:room
      - call:replaced
      - message:new
      - thread:update
    ErrorCode:
      type: string
      enum:
      - account_deactivated
      - activation_code_expired
      - activation_code_invalid
      - activation_code_locked
      - appointment_closed
      - appointment_limit_reached
      - appointment_not_started
      - appointment_overlap
      - assignee_changed
      - assignee_unavailable
      - attachment_unavailable
      - call_closed
      - call_not_open
      - call_not_started
      - call_occupied
      - call_patient_absent
      - call_replaced
      - call_unavailable
      - change_window_closed
      - code_replaced
      - consent_required
      - export_too_large
      - file_damaged
      - forbidden
      - image_too_large
      - import_has_problems
      - incorrect_password
      - invalid_credentials
      - invalid_input
      - invalid_triage_answers
      - last_admin
      - medication_already_requested
      - medication_changed
      - medication_limit_reached
      - medication_not_repeatable
      - method_not_allowed
      - not_authenticated
      - not_found
      - parent_access_ended
      - patient_not_bookable
      - patient_number_taken
      - patient_unreachable
      - payload_too_large
      - practice_not_connected
      - proxy_has_no_account
      - proxy_not_eligible
      - rate_limited
      - record_conflict
      - record_entry_status
      - repeat_already_decided
      - repeat_not_approved
      - repeat_note_conflict
      - repeat_patient_deactivated
      - repeat_withdrawn
      - second_factor_blocked
      - second_factor_enrolment_required
      - second_factor_invalid
      - second_factor_required
      - server_error
      - service_unavailable
      - slot_in_past
      - slot_overlap
      - slot_taken
      - slot_unavailable
      - staff_limit_reached
      - template_limit_reached
      - thread_closed
      - timeout
      - too_many_attempts
      - too_many_slots
      - triage_set_outdated
      - unconfirmed_cancellation
      - unseen_messages
      - unsupported_media_type
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
      - fields
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: A refusal or failure
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
