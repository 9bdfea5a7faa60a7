openapi: 3.1.0
info:
  title: Nabij API
  version: 0.1.0
paths:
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
        deviceName:
          type: string
          maxLength: 100
      required:
      - password
      - username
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
      - forbidden
      - invalid_credentials
      - invalid_input
      - method_not_allowed
      - not_authenticated
      - not_found
      - payload_too_large
      - rate_limited
      - server_error
      - service_unavailable
      - timeout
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
