openapi: 3.1.0
info:
  title: Milkslate API
  version: 1.0.0
  description: |
    Accounts and record sync for the Milkslate app.

    A write carries the record's fields and `updatedAt`. It is stored only if the record is new or
    `updatedAt` is strictly later than the stored one. Either way the response is 200 with the
    stored change, so a retry is safe. A 422 is permanent; every other error may be retried.

    Money is in integer minor units. Text limits count Unicode code points.
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getRemoteConfig
      summary: Read the app's remote flags
      security: []
      responses:
        '200':
          description: The current flags.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RemoteConfig' }
        default: { $ref: '#/components/responses/Error' }

  /auth/code:
    post:
      operationId: requestCode
      summary: Mail a six-digit, single-use code that is valid for 10 minutes
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The mail server accepted the message. }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: signInWithCode
      summary: Exchange a code for a token, creating the account if there is none
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeSignIn' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '401': { $ref: '#/components/responses/SignInRefused' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    post:
      operationId: signInWithPassword
      summary: Exchange a password for a token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordSignIn' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '401': { $ref: '#/components/responses/SignInRefused' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account with a password, or reset the password of an existing one
      description: For an existing account, every other auth session is revoked.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUp' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '401': { $ref: '#/components/responses/SignInRefused' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      summary: Revoke the request's token
      responses:
        '204': { description: The token is revoked. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Error' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account and all of its records
      responses:
        '204': { description: The account is deleted. A repeated request gets the same response. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Error' }

  /sync:
    get:
      operationId: getChanges
      summary: Read up to 1,000 changes after a cursor, in the order in which they were stored
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Omit it to read from the start.
          schema: { type: string }
      responses:
        '200':
          description: One page of changes, gzipped if the request accepts it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }

  /suppliers/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    put:
      operationId: putSupplier
      summary: Create or replace a supplier
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupplierWrite' }
      responses:
        '200': { $ref: '#/components/responses/StoredSupplier' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSupplier
      summary: Delete a supplier that has no entries or payments, with its rate changes
      parameters:
        - $ref: '#/components/parameters/DeletionUpdatedAt'
      responses:
        '200': { $ref: '#/components/responses/StoredSupplier' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/SupplierInUse' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
  /rate-changes/{id}:
    parameters:
      - name: id
        in: path
        required: true
        description: '`<supplierId>_<effectiveFrom>`'
        schema: { type: string }
    put:
      operationId: putRateChange
      summary: Create or replace a rate change
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RateChangeWrite' }
      responses:
        '200': { $ref: '#/components/responses/StoredRateChange' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/UnknownSupplier' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRateChange
      summary: Delete a rate change
      parameters:
        - $ref: '#/components/parameters/DeletionUpdatedAt'
      responses:
        '200': { $ref: '#/components/responses/StoredRateChange' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
  /entries/{id}:
    parameters:
      - name: id
        in: path
        required: true
        description: '`<supplierId>_<date>_<session>`'
        schema: { type: string }
    put:
      operationId: putEntry
      summary: Create or replace an entry
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryWrite' }
      responses:
        '200': { $ref: '#/components/responses/StoredEntry' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/UnknownSupplier' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEntry
      summary: Delete an entry
      parameters:
        - $ref: '#/components/parameters/DeletionUpdatedAt'
      responses:
        '200': { $ref: '#/components/responses/StoredEntry' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    put:
      operationId: putPayment
      summary: Create or replace a payment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentWrite' }
      responses:
        '200': { $ref: '#/components/responses/StoredPayment' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/UnknownSupplier' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePayment
      summary: Delete a payment
      parameters:
        - $ref: '#/components/parameters/DeletionUpdatedAt'
      responses:
        '200': { $ref: '#/components/responses/StoredPayment' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }
  /settings:
    put:
      operationId: putSettings
      summary: Create or replace the account's settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsWrite' }
      responses:
        '200': { $ref: '#/components/responses/StoredSettings' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '422': { $ref: '#/components/responses/ValidationFailed' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    DeletionUpdatedAt:
      name: updatedAt
      in: query
      required: true
      schema: { $ref: '#/components/schemas/UpdatedAt' }

  responses:
    SignedIn:
      description: A new auth session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/AuthSession' }
    StoredSupplier:
      description: The stored change, whether the request won or lost.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SupplierChange' }
    StoredRateChange:
      description: The stored change, whether the request won or lost.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/RateChangeChange' }
    StoredEntry:
      description: The stored change, whether the request won or lost.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/EntryChange' }
    StoredPayment:
      description: The stored change, whether the request won or lost.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PaymentChange' }
    StoredSettings:
      description: The stored change, whether the request won or lost.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SettingsChange' }
    Unauthorized:
      description: '`unauthorized` for a missing, invalid or revoked token, or `account_deleted`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SignInRefused:
      description: '`invalid_code` for a wrong or expired code, or `invalid_credentials`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UnknownSupplier:
      description: '`unknown_supplier`: retry after the supplier is stored.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SupplierInUse:
      description: '`supplier_in_use`: the supplier has entries or payments.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ValidationFailed:
      description: '`validation_failed` with `fields`, or `record_limit_reached` for a new record.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: '`rate_limited`'
      headers:
        Retry-After:
          description: Seconds until the next attempt is allowed. Exposed through CORS.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Error:
      description: |
        400 `bad_request`, 404 `not_found`, 405 `method_not_allowed`, 413 `payload_too_large`
        (over 64 KB), 415 `unsupported_media_type`, 500 `internal_error`, or 503 `mail_unavailable`
        or `database_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Uuid:
      type: string
      description: A UUID in lowercase.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    LocalDate:
      type: string
      format: date
      description: A date in the household's time zone, from 2000-01-01 to 2100-12-31.
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    Timestamp:
      type: string
      format: date-time
      description: ISO 8601, from 1970 to 2100. Stored and returned in UTC with milliseconds.
    UpdatedAt:
      $ref: '#/components/schemas/Timestamp'
      description: Orders the writes of one record. It may be years past, and at most a year ahead.
    Email:
      type: string
      format: email
      maxLength: 254
      description: Trimmed and lowercased by the server.
    Code:
      type: string
      maxLength: 32
      description: The mailed six digits. Whitespace is ignored.
    Note: { type: string, maxLength: 200 }
    RatePerLitreMinor: { type: integer, minimum: 1, maximum: 10000000 }
    Session: { type: string, enum: [morning, evening] }
    SupplierSessions: { type: string, enum: [morning, evening, both] }
    EntryStatus: { type: string, enum: [delivered, no_delivery] }
    PaymentMethod: { type: string, enum: [cash, bank, wallet, other] }

    SupplierData:
      type: object
      required:
        - name
        - ratePerLitreMinor
        - defaultQtyMl
        - defaultEveningQtyMl
        - sessions
        - deliveryWeekdays
        - scheduleStartDate
        - initialBalanceMinor
        - active
        - createdAt
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }
        ratePerLitreMinor:
          $ref: '#/components/schemas/RatePerLitreMinor'
          description: The rate before the first rate change.
        defaultQtyMl: { type: integer, minimum: 50, maximum: 20000, multipleOf: 50 }
        defaultEveningQtyMl:
          type: [integer, 'null']
          minimum: 50
          maximum: 20000
          multipleOf: 50
          description: The evening default when `sessions` is `both`.
        sessions: { $ref: '#/components/schemas/SupplierSessions' }
        deliveryWeekdays:
          type: array
          description: ISO weekdays; Monday is 1.
          items: { type: integer, minimum: 1, maximum: 7 }
          minItems: 1
          maxItems: 7
          uniqueItems: true
        scheduleStartDate:
          $ref: '#/components/schemas/LocalDate'
          description: Deliveries are expected only from this date.
        initialBalanceMinor:
          type: integer
          minimum: -1000000000
          maximum: 1000000000
          description: Owed (positive) or paid ahead (negative) before the first entry.
        active: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    RateChangeData:
      type: object
      required: [supplierId, ratePerLitreMinor, effectiveFrom]
      properties:
        supplierId: { $ref: '#/components/schemas/Uuid' }
        ratePerLitreMinor: { $ref: '#/components/schemas/RatePerLitreMinor' }
        effectiveFrom: { $ref: '#/components/schemas/LocalDate' }
    EntryInput:
      type: object
      required: [supplierId, date, session, qtyMl, rateMinor, status, note, isRateOverridden]
      properties:
        supplierId: { $ref: '#/components/schemas/Uuid' }
        date:
          $ref: '#/components/schemas/LocalDate'
          description: Not after today in UTC+14.
        session: { $ref: '#/components/schemas/Session' }
        qtyMl:
          type: integer
          minimum: 0
          maximum: 20000
          multipleOf: 50
          description: 0 if and only if `status` is `no_delivery`.
        rateMinor:
          type: integer
          minimum: 0
          maximum: 10000000
          description: Per litre. A delivered entry may have 0 only if `isRateOverridden` is true.
        status: { $ref: '#/components/schemas/EntryStatus' }
        note: { $ref: '#/components/schemas/Note' }
        isRateOverridden: { type: boolean }
    EntryData:
      allOf:
        - $ref: '#/components/schemas/EntryInput'
        - type: object
          required: [amountMinor]
          properties:
            amountMinor:
              type: integer
              description: '`floor((qtyMl * rateMinor + 500) / 1000)`'
    PaymentData:
      type: object
      required: [supplierId, date, amountMinor, method, periodFrom, periodTo, note, createdAt]
      properties:
        supplierId: { $ref: '#/components/schemas/Uuid' }
        date:
          $ref: '#/components/schemas/LocalDate'
          description: Not after today in UTC+14.
        amountMinor: { type: integer, minimum: 1, maximum: 10000000 }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        periodFrom:
          description: Not after `periodTo`.
          oneOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        periodTo:
          oneOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        note: { $ref: '#/components/schemas/Note' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ReminderSettings:
      type: object
      required: [enabled, morningTime, eveningEnabled, eveningTime]
      properties:
        enabled: { type: boolean }
        morningTime: { $ref: '#/components/schemas/TimeOfDay' }
        eveningEnabled: { type: boolean }
        eveningTime: { $ref: '#/components/schemas/TimeOfDay' }
    SettingsData:
      type: object
      required: [currency, reminder]
      properties:
        currency: { type: string, pattern: '^[A-Z]{3}$', description: An ISO 4217 code. }
        reminder: { $ref: '#/components/schemas/ReminderSettings' }

    WriteMetadata:
      type: object
      required: [updatedAt]
      properties:
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
    SupplierWrite:
      allOf:
        - $ref: '#/components/schemas/SupplierData'
        - $ref: '#/components/schemas/WriteMetadata'
    RateChangeWrite:
      allOf:
        - $ref: '#/components/schemas/RateChangeData'
        - $ref: '#/components/schemas/WriteMetadata'
    EntryWrite:
      allOf:
        - $ref: '#/components/schemas/EntryInput'
        - $ref: '#/components/schemas/WriteMetadata'
        - type: object
          properties:
            amountMinor: { type: integer, description: Ignored; the server derives it. }
    PaymentWrite:
      allOf:
        - $ref: '#/components/schemas/PaymentData'
        - $ref: '#/components/schemas/WriteMetadata'
    SettingsWrite:
      allOf:
        - $ref: '#/components/schemas/SettingsData'
        - $ref: '#/components/schemas/WriteMetadata'

    SupplierChange:
      type: object
      required: [type, id, updatedAt, data]
      properties:
        type: { type: string, const: supplier }
        id: { type: string }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        data:
          oneOf: [{ $ref: '#/components/schemas/SupplierData' }, { type: 'null' }]
    RateChangeChange:
      type: object
      required: [type, id, updatedAt, data]
      properties:
        type: { type: string, const: rateChange }
        id: { type: string }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        data:
          oneOf: [{ $ref: '#/components/schemas/RateChangeData' }, { type: 'null' }]
    EntryChange:
      type: object
      required: [type, id, updatedAt, data]
      properties:
        type: { type: string, const: entry }
        id: { type: string }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        data:
          oneOf: [{ $ref: '#/components/schemas/EntryData' }, { type: 'null' }]
    PaymentChange:
      type: object
      required: [type, id, updatedAt, data]
      properties:
        type: { type: string, const: payment }
        id: { type: string }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        data:
          oneOf: [{ $ref: '#/components/schemas/PaymentData' }, { type: 'null' }]
    SettingsChange:
      type: object
      required: [type, id, updatedAt, data]
      properties:
        type: { type: string, const: settings }
        id: { type: string, description: Always `settings`. }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        data:
          oneOf: [{ $ref: '#/components/schemas/SettingsData' }, { type: 'null' }]
    Change:
      description: The latest state of one record. `data` is null for a deletion.
      oneOf:
        - $ref: '#/components/schemas/SupplierChange'
        - $ref: '#/components/schemas/RateChangeChange'
        - $ref: '#/components/schemas/EntryChange'
        - $ref: '#/components/schemas/PaymentChange'
        - $ref: '#/components/schemas/SettingsChange'
    SyncPage:
      type: object
      required: [changes, cursor, hasMore, requiresFullSync, serverTime]
      properties:
        changes:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/Change' }
        cursor: { type: string, description: Opaque. Pass it as `since` in the next request. }
        hasMore: { type: boolean }
        requiresFullSync:
          type: boolean
          description: |
            The database was restored after `since` was issued, and this page starts from the
            beginning. The client must upload all of its records again. Later pages have false.
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    CodeSignIn:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/Code' }
    PasswordSignIn:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, maxLength: 128 }
    SignUp:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/Code' }
        password: { type: string, minLength: 8, maxLength: 128 }
    User:
      type: object
      required: [id, email]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { $ref: '#/components/schemas/Email' }
    AuthSession:
      type: object
      required: [token, user]
      properties:
        token: { type: string, description: A bearer token that is valid for 365 days. }
        user: { $ref: '#/components/schemas/User' }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, const: ok }
    RemoteConfig:
      type: object
      required: [adsEnabled]
      properties:
        adsEnabled: { type: boolean }

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app translates `code`. }
        fields:
          type: object
          description: |
            One code for each invalid field. A nested field is named `reminder.morningTime`, the
            path parameter `id`, and the whole body `body`.
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
    ErrorCode:
      type: string
      enum:
        - bad_request
        - unauthorized
        - account_deleted
        - invalid_code
        - invalid_credentials
        - not_found
        - method_not_allowed
        - unknown_supplier
        - supplier_in_use
        - payload_too_large
        - unsupported_media_type
        - validation_failed
        - record_limit_reached
        - rate_limited
        - internal_error
        - mail_unavailable
        - database_unavailable
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - unknown_field
        - too_short
        - too_long
        - out_of_range
        - not_multiple_of_50
        - future_date
        - period_reversed
        - id_mismatch
