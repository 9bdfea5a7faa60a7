openapi: 3.1.0
info:
  title: Nabij API
  version: 0.1.0
paths:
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
                $ref: '#/components/schemas/AppointmentDetail'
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
                $ref: '#/components/schemas/Schedule'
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
      required:
      - id
      - patientName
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
    AppointmentDetail:
      type: object
      properties:
        appointment:
          $ref: '#/components/schemas/Appointment'
        serverTime:
          type: string
          format: date-time
      required:
      - appointment
      - serverTime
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
        isLimitReached:
          type: boolean
        maxFutureCount:
          type: integer
        serverTime:
          type: string
          format: date-time
      required:
      - isLimitReached
      - maxFutureCount
      - next
      - results
      - serverTime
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
        isActive:
          type: boolean
      required:
      - id
      - isActive
      - name
      - role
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
        serverTime:
          type: string
          format: date-time
      required:
      - nextFreeDate
      - serverTime
      - slots
      - weekStart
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
          maximum: 10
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
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refresh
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
          - practice
          - record
          - repeats
          - slots
          - staff
          - templates
          - threads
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
    Schedule:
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
        serverTime:
          type: string
          format: date-time
      required:
      - clinicians
      - serverTime
      - slots
      - staffId
      - weekStart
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
      - complaint
      - createdAt
      - decidingAnswer
      - id
      - outcome
      - patientBirthDate
      - patientId
      - patientName
      - proxyName
      - questionSetId
      - reviewedAt
      - reviewedByName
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
    ClientEvents:
      type: object
      properties: {}
      required: []
    ServerEvents:
      type: object
      properties:
        resource:update:
          $ref: '#/components/schemas/ResourceUpdate'
      required:
      - resource:update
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
      - change_window_closed
      - forbidden
      - incorrect_password
      - invalid_credentials
      - invalid_input
      - invalid_triage_answers
      - last_admin
      - method_not_allowed
      - not_authenticated
      - not_found
      - patient_not_bookable
      - payload_too_large
      - practice_not_connected
      - rate_limited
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
      - timeout
      - too_many_attempts
      - too_many_slots
      - triage_set_outdated
      - unconfirmed_cancellation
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
