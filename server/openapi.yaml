openapi: 3.0.3
info:
  title: Thermoroll API
  version: 1.0.0
  description: |
    Instants are UTC. Dates and times of day are in the organisation's timezone. Length limits count
    Unicode code points. A DELETE returns 204, also when repeated.

    The client generates the id of a reading, itinerary or announcement, and each write carries
    updatedAt. A write whose updatedAt is not later than the stored one changes nothing and returns
    the stored record. An accepted updatedAt is then stored capped at the server's time. A deletion
    is final: a later write returns the record with deleted set to true.

    | Status | Error codes |
    | --- | --- |
    | 400 | malformed_request |
    | 401 | invalid_credentials, invalid_token |
    | 403 | out_of_scope, edit_window_expired, account_deactivated |
    | 404 | not_found, also for another organisation's ids |
    | 409 | account_exists, id_conflict |
    | 410 | token_expired, also for a voided, unknown or used link |
    | 413 | payload_too_large |
    | 422 | validation_failed, and every other code, which names the rule broken |
    | 429 | rate_limited, with Retry-After |
    | 500 | internal_error |
    | 503 | service_unavailable |
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      x-eov-allow-unknown-query-parameters: true
      summary: Check the server and its database
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/register-request:
    post:
      operationId: requestRegistration
      summary: Request an organisation account
      description: Repeating the request sends a fresh link and voids the previous one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationInput' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    get:
      operationId: verifyRegistration
      x-eov-allow-unknown-query-parameters: true
      summary: Verify the address and create the organisation
      security: []
      parameters:
        - { $ref: '#/components/parameters/token' }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
  /auth/login:
    post:
      operationId: login
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate the refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [refreshToken]
              properties:
                refreshToken: { $ref: '#/components/schemas/Token' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      summary: End a sign-in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [refreshToken]
              properties:
                refreshToken: { $ref: '#/components/schemas/Token' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      summary: Email a password reset link
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset/preview:
    post:
      operationId: previewPasswordReset
      summary: Check a password reset link without using it
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token]
              properties:
                token: { $ref: '#/components/schemas/Token' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [email]
                properties:
                  email: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset:
    post:
      operationId: resetPassword
      summary: Set a new password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token, password]
              properties:
                token: { $ref: '#/components/schemas/Token' }
                password: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /links/invitation:
    get:
      operationId: getInvitationPage
      x-eov-allow-unknown-query-parameters: true
      summary: Invitation page
      security: []
      parameters:
        - { $ref: '#/components/parameters/token' }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
    post:
      operationId: submitInvitationPage
      summary: Invitation form
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                token: { type: string }
                name: { type: string }
                password: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
  /links/password-reset:
    get:
      operationId: getPasswordResetPage
      x-eov-allow-unknown-query-parameters: true
      summary: Password reset page
      security: []
      parameters:
        - { $ref: '#/components/parameters/token' }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
    post:
      operationId: submitPasswordResetPage
      summary: Password reset form
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                token: { type: string }
                password: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
  /privacy:
    get:
      operationId: getPrivacyPage
      x-eov-allow-unknown-query-parameters: true
      summary: Privacy notice
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
  /account-deletion:
    get:
      operationId: getAccountDeletionPage
      x-eov-allow-unknown-query-parameters: true
      summary: Account deletion page
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
    post:
      operationId: submitAccountDeletionPage
      summary: Account deletion form
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                email: { type: string }
                password: { type: string }
                orgName:
                  type: string
                  description: The last chief administrator types it to delete the organisation.
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Page' }
  /invitations:
    post:
      operationId: createInvitation
      summary: Invite a person
      description:
        Chief administrators only. Inviting the same name and email, or the same personId, again
        sends a fresh link and voids the previous one. Another name at an invited email is refused
        with email_taken.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name, email, role]
              properties:
                name: { $ref: '#/components/schemas/Name' }
                email: { $ref: '#/components/schemas/Email' }
                role: { $ref: '#/components/schemas/Role' }
                groupId: { $ref: '#/components/schemas/NullableId' }
                personId: { $ref: '#/components/schemas/Id' }
                referenceNumber: { $ref: '#/components/schemas/ReferenceNumber' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/bulk:
    post:
      operationId: createInvitations
      summary: Invite everyone who has an email and has not joined
      description: Chief administrators only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [invitedCount, skippedCount]
                properties:
                  invitedCount: { type: integer }
                  skippedCount:
                    type: integer
                    description: People whose address is shared or has an account.
        default: { $ref: '#/components/responses/Error' }
  /invitations/preview:
    post:
      operationId: previewInvitation
      summary: Describe an invitation without using it
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token]
              properties:
                token: { $ref: '#/components/schemas/Token' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [orgName, groupName, role, name, email]
                properties:
                  orgName: { type: string }
                  groupName: { type: string, nullable: true }
                  role: { $ref: '#/components/schemas/Role' }
                  name: { type: string }
                  email: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Accept an invitation
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token, name, password]
              properties:
                token: { $ref: '#/components/schemas/Token' }
                name: { $ref: '#/components/schemas/Name' }
                password: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation
      description: Chief administrators only. A person with the status invited is removed; an active
        person stays without a sign-in.
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: The caller, their organisation and their groups
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Change the caller's profile
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name: { $ref: '#/components/schemas/Name' }
                reminderTime:
                  type: string
                  pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
                  nullable: true
                feverAlertsEnabled: { type: boolean }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMe
      summary: Erase the caller's account
      description:
        The last chief administrator is refused with last_chief_admin. A personal organisation is
        deleted with its owner.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [password]
              properties:
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me/status:
    get:
      operationId: getMyStatus
      summary: The caller's absence and last reminder today
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [absence, remindedAt]
                properties:
                  absence: { $ref: '#/components/schemas/CurrentAbsence' }
                  remindedAt: { $ref: '#/components/schemas/NullableInstant' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      summary: Change the password
      description: Ends the account's other sign-ins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { $ref: '#/components/schemas/Password' }
                newPassword: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /organisation:
    patch:
      operationId: updateOrganisation
      summary: Change the organisation
      description: Chief administrators only. A new threshold re-evaluates today's readings.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name: { $ref: '#/components/schemas/Name' }
                type: { $ref: '#/components/schemas/OrganisationType' }
                feverThresholdC: { $ref: '#/components/schemas/FeverThreshold' }
                timezone: { $ref: '#/components/schemas/Timezone' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOrganisation
      summary: Delete the organisation and all its data
      description: Chief administrators only. name must equal the organisation's name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: { $ref: '#/components/schemas/Name' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /groups:
    get:
      operationId: listGroups
      summary: List groups by name
      description: Administrators only, within their scope.
      parameters:
        - { $ref: '#/components/parameters/cursor' }
        - { $ref: '#/components/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Group' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGroup
      summary: Add a group
      description: Chief administrators only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}:
    patch:
      operationId: updateGroup
      summary: Change a group
      description: Chief administrators only.
      parameters:
        - { $ref: '#/components/parameters/id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 40
                  pattern: \S
                dailyDeadline: { $ref: '#/components/schemas/TimeOfDay' }
                measurementWeekdays: { $ref: '#/components/schemas/Weekdays' }
                adminIds:
                  type: array
                  items: { $ref: '#/components/schemas/Id' }
                  maxItems: 100
                  uniqueItems: true
                  description: A member listed here is promoted to groupAdmin.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGroup
      summary: Delete an empty group
      description: Chief administrators only.
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}/remind:
    post:
      operationId: remindGroup
      summary: Remind the unmeasured people of a group
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [remindedCount, noEmailCount, recentlyRemindedCount]
                properties:
                  remindedCount: { type: integer }
                  noEmailCount: { type: integer }
                  recentlyRemindedCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /people:
    get:
      operationId: listPeople
      summary: List people by group name, then name
      description: Chief administrators only. People without a group come last.
      parameters:
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/groupId' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/PersonStatus' }
        - name: role
          in: query
          schema: { $ref: '#/components/schemas/Role' }
        - { $ref: '#/components/parameters/cursor' }
        - { $ref: '#/components/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Person' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPerson
      summary: Add a member without a sign-in
      description: Chief administrators only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: { $ref: '#/components/schemas/Name' }
                groupId: { $ref: '#/components/schemas/NullableId' }
                email: { $ref: '#/components/schemas/NullableEmail' }
                referenceNumber: { $ref: '#/components/schemas/ReferenceNumber' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
        default: { $ref: '#/components/responses/Error' }
  /people/counts:
    get:
      operationId: getPeopleCounts
      summary: Count people
      description: Chief administrators only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [totalCount, invitableCount]
                properties:
                  totalCount: { type: integer }
                  invitableCount:
                    type: integer
                    description: Active or invited people with an email and no sign-in.
        default: { $ref: '#/components/responses/Error' }
  /people/import:
    post:
      operationId: importPeople
      summary: Import people from a CSV, TSV or XLSX file
      description: Chief administrators only. At most 10,000 rows and 5 MB, also after unzipping.
      parameters:
        - name: dryRun
          in: query
          schema: { type: boolean, default: false }
        - name: sendInvitations
          in: query
          schema: { type: boolean, default: true }
        - name: dailyDeadline
          in: query
          # axios leaves the colon unencoded.
          allowReserved: true
          description: For new groups; 09:00 by default.
          schema: { $ref: '#/components/schemas/TimeOfDay' }
        - name: measurementWeekdays
          in: query
          description: For new groups, comma-separated; every day by default.
          schema: { $ref: '#/components/schemas/Weekdays' }
          explode: false
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Error' }
  /people/{id}:
    get:
      operationId: getPerson
      summary: One person, with their current absence
      description: Administrators only, within their scope.
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Person' }
                  - type: object
                    required: [absence]
                    properties:
                      absence: { $ref: '#/components/schemas/CurrentAbsence' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePerson
      summary: Change a person
      description: Chief administrators only. email can change only for a person without a sign-in.
      parameters:
        - { $ref: '#/components/parameters/id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name: { $ref: '#/components/schemas/Name' }
                role: { $ref: '#/components/schemas/Role' }
                groupId: { $ref: '#/components/schemas/NullableId' }
                status:
                  type: string
                  enum: [active, deactivated]
                referenceNumber: { $ref: '#/components/schemas/ReferenceNumber' }
                email: { $ref: '#/components/schemas/NullableEmail' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
        default: { $ref: '#/components/responses/Error' }
  /people/{id}/absence:
    put:
      operationId: setAbsence
      summary: Mark a person absent
      description:
        Administrators only, within their scope. startDate is today, or earlier when the write
        was queued offline. Replaces the absence that covers startDate from that day on, and ends
        before any absence that starts later. At most 90 days, both ends included.
      parameters:
        - { $ref: '#/components/parameters/id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Absence' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Absence' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: endAbsence
      summary: End a person's current absence
      description: Days before today stay absent.
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /readings:
    get:
      operationId: listReadings
      summary: List readings, newest first
      description: Within the caller's scope; a filter outside it is refused with out_of_scope.
      parameters:
        - { $ref: '#/components/parameters/date' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/groupId' }
        - { $ref: '#/components/parameters/personId' }
        - { $ref: '#/components/parameters/isFever' }
        - { $ref: '#/components/parameters/isProxy' }
        - { $ref: '#/components/parameters/deleted' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/cursor' }
        - { $ref: '#/components/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Reading' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveReading
      summary: Store a reading
      description:
        A repeated id is an edit. A repeat that changes no value succeeds even after the edit
        window, and stores no revision.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reading' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reading' }
        default: { $ref: '#/components/responses/Error' }
  /readings/daily-totals:
    get:
      operationId: getDailyTotals
      summary: Count readings and people with a fever per day
      description:
        Newest day first; days without a match are omitted. The range defaults to the last 31
        days and spans at most 366.
      parameters:
        - { $ref: '#/components/parameters/date' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/groupId' }
        - { $ref: '#/components/parameters/personId' }
        - { $ref: '#/components/parameters/isFever' }
        - { $ref: '#/components/parameters/isProxy' }
        - { $ref: '#/components/parameters/deleted' }
        - { $ref: '#/components/parameters/search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required: [localDate, readingCount, feverPersonCount]
                      properties:
                        localDate: { $ref: '#/components/schemas/LocalDate' }
                        readingCount: { type: integer }
                        feverPersonCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /readings/{id}:
    get:
      operationId: getReading
      summary: One reading
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reading' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateReading
      summary: Edit a reading
      description: Only the person who entered it, within 24 hours of createdAt.
      parameters:
        - { $ref: '#/components/parameters/id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [updatedAt]
              properties:
                valueC: { $ref: '#/components/schemas/Temperature' }
                method: { $ref: '#/components/schemas/Method' }
                measuredAt: { $ref: '#/components/schemas/Instant' }
                symptoms: { $ref: '#/components/schemas/Symptoms' }
                note: { $ref: '#/components/schemas/Note' }
                updatedAt: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reading' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReading
      summary: Delete a reading
      description: The person who entered it within 24 hours of createdAt, or a chief administrator.
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /roster:
    get:
      operationId: getRoster
      summary: Today's roster of a group
      parameters:
        - name: groupId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Roster' }
        default: { $ref: '#/components/responses/Error' }
  /organisation/roster:
    get:
      operationId: getOrganisationRoster
      summary: List the organisation's people with their status on a day
      description:
        Chief administrators only. Ordered by name. A past date covers current people who had
        joined by that day.
      parameters:
        - { $ref: '#/components/parameters/date' }
        - name: groupId
          in: query
          description: none selects the people who are on no roster.
          schema:
            type: string
            pattern: ^(none|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$
        - name: measurementStatus
          in: query
          schema: { $ref: '#/components/schemas/MeasurementStatus' }
        - name: hasFever
          in: query
          schema: { type: boolean }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/cursor' }
        - { $ref: '#/components/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/RosterPerson' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
  /daily-summary:
    get:
      operationId: getDailySummary
      summary: Today's counts for the organisation and each group
      description: Chief administrators only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DailySummary' }
        default: { $ref: '#/components/responses/Error' }
  /itineraries:
    get:
      operationId: listItineraries
      summary: List a person's itineraries, latest endDate first
      description: personId defaults to the caller. from and to select itineraries that overlap that range.
      parameters:
        - { $ref: '#/components/parameters/personId' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/cursor' }
        - { $ref: '#/components/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Itinerary' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveItinerary
      summary: Store an itinerary
      description: A repeated id is an edit. At most 90 days, both ends included.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItineraryInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Itinerary' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Itinerary' }
        default: { $ref: '#/components/responses/Error' }
  /itineraries/{id}:
    patch:
      operationId: updateItinerary
      summary: Edit an itinerary
      parameters:
        - { $ref: '#/components/parameters/id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [updatedAt]
              properties:
                id: { $ref: '#/components/schemas/IgnoredId' }
                place:
                  type: string
                  minLength: 1
                  maxLength: 100
                  pattern: \S
                startDate: { $ref: '#/components/schemas/LocalDate' }
                endDate: { $ref: '#/components/schemas/LocalDate' }
                purpose: { type: string, maxLength: 200 }
                highRisk: { type: boolean }
                updatedAt: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Itinerary' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteItinerary
      summary: Delete an itinerary
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /announcements:
    get:
      operationId: listAnnouncements
      summary: List announcements
      description:
        'Published ones by default: pinned first, then newest. Drafts, for chief administrators
        only, come latest updatedAt first.'
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/AnnouncementStatus' }
        - { $ref: '#/components/parameters/cursor' }
        - { $ref: '#/components/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Announcement' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: saveAnnouncement
      summary: Store an announcement
      description: Chief administrators only. A repeated id is an edit. A draft write to a published
        announcement changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnnouncementInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        default: { $ref: '#/components/responses/Error' }
  /announcements/{id}:
    get:
      operationId: getAnnouncement
      summary: One announcement
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAnnouncement
      summary: Edit an announcement
      description: Chief administrators only.
      parameters:
        - { $ref: '#/components/parameters/id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [updatedAt]
              properties:
                id: { $ref: '#/components/schemas/IgnoredId' }
                title:
                  type: string
                  minLength: 1
                  maxLength: 80
                  pattern: \S
                body:
                  type: string
                  maxLength: 2000
                  description: May be blank only in a draft.
                pinned: { type: boolean }
                status: { $ref: '#/components/schemas/AnnouncementStatus' }
                updatedAt: { $ref: '#/components/schemas/Instant' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Announcement' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAnnouncement
      summary: Delete an announcement
      description: Chief administrators only.
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /announcements/{id}/read:
    post:
      operationId: markAnnouncementRead
      summary: Mark an announcement read
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      operationId: listReports
      summary: List the caller's reports, newest first
      description: Chief administrators only.
      parameters:
        - { $ref: '#/components/parameters/cursor' }
        - { $ref: '#/components/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/ReportJob' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReport
      summary: Queue an emailed report
      description: Chief administrators only. At most 31 days, both ends included.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [from, to, format]
              properties:
                from: { $ref: '#/components/schemas/LocalDate' }
                to: { $ref: '#/components/schemas/LocalDate' }
                groupId: { $ref: '#/components/schemas/NullableId' }
                format:
                  type: string
                  enum: [csv]
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportJob' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    get:
      operationId: getReport
      summary: One report
      description: Chief administrators only.
      parameters:
        - { $ref: '#/components/parameters/id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportJob' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 1000 }
    limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
    token:
      name: token
      in: query
      schema: { type: string, maxLength: 500 }
    date:
      name: date
      in: query
      schema: { $ref: '#/components/schemas/LocalDate' }
    from:
      name: from
      in: query
      schema: { $ref: '#/components/schemas/LocalDate' }
    to:
      name: to
      in: query
      schema: { $ref: '#/components/schemas/LocalDate' }
    groupId:
      name: groupId
      in: query
      schema: { $ref: '#/components/schemas/Id' }
    personId:
      name: personId
      in: query
      schema: { $ref: '#/components/schemas/Id' }
    isFever:
      name: isFever
      in: query
      schema: { type: boolean }
    isProxy:
      name: isProxy
      in: query
      schema: { type: boolean }
    deleted:
      name: deleted
      in: query
      description: Administrators only. True selects deleted readings instead of current ones.
      schema: { type: boolean }
    search:
      name: search
      # Clients encode a space as a plus sign and leave apostrophes as they are.
      allowReserved: true
      in: query
      description: Part of a name or reference number; for people, also of an email.
      schema: { type: string, maxLength: 100 }
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Page:
      description: An HTML page
      content:
        text/html:
          schema: { type: string }
  schemas:
    Id:
      type: string
      pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
    IgnoredId:
      type: string
      description: Ignored, because the path identifies the record.
    NullableId:
      type: string
      pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
      nullable: true
    LocalDate: { type: string, format: date }
    Instant: { type: string, format: date-time }
    NullableInstant: { type: string, format: date-time, nullable: true }
    TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    Name:
      type: string
      minLength: 1
      maxLength: 100
      pattern: \S
    Email:
      type: string
      maxLength: 254
      pattern: ^\s*[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+\s*$
      description: Trimmed and lower-cased by the server.
    NullableEmail:
      type: string
      maxLength: 254
      pattern: ^\s*[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+\s*$
      description: Trimmed and lower-cased by the server.
      nullable: true
    NewPassword: { type: string, minLength: 8, maxLength: 200 }
    Password: { type: string, minLength: 1, maxLength: 200 }
    Token: { type: string, minLength: 1, maxLength: 500 }
    ReferenceNumber:
      type: string
      minLength: 1
      maxLength: 40
      pattern: \S
      nullable: true
    Timezone:
      type: string
      minLength: 1
      maxLength: 64
      description: An IANA timezone name.
    Role:
      type: string
      enum: [member, groupAdmin, chiefAdmin]
    PersonStatus:
      type: string
      enum: [invited, active, deactivated]
    OrganisationType:
      type: string
      enum: [company, school, other]
    Weekdays:
      type: array
      items: { type: integer, minimum: 0, maximum: 6 }
      minItems: 1
      uniqueItems: true
      description: 0 is Sunday and 6 is Saturday.
    Temperature:
      type: number
      minimum: 34
      maximum: 42
      description: Degrees Celsius in steps of 0.1; otherwise temperature_out_of_range.
    FeverThreshold:
      type: number
      minimum: 37
      maximum: 38.5
      description: Degrees Celsius in steps of 0.1.
    Method:
      type: string
      enum: [forehead, ear, oral, armpit]
    Symptoms:
      type: array
      items:
        type: string
        enum:
          [
            cough,
            soreThroat,
            runnyNose,
            headache,
            bodyAches,
            fatigue,
            chills,
            shortnessOfBreath,
            nauseaOrVomiting,
            diarrhoea,
            lossOfTasteOrSmell,
            rash,
          ]
      uniqueItems: true
    Note: { type: string, maxLength: 200 }
    MeasurementStatus:
      type: string
      enum: [measured, unmeasured, absent, notRequired]
    AnnouncementStatus:
      type: string
      enum: [draft, published]
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            [
              malformed_request,
              invalid_credentials,
              invalid_token,
              out_of_scope,
              edit_window_expired,
              account_deactivated,
              not_found,
              account_exists,
              id_conflict,
              token_expired,
              payload_too_large,
              rate_limited,
              validation_failed,
              temperature_out_of_range,
              measured_at_in_future,
              measured_at_too_old,
              invalid_date_range,
              date_span_exceeded,
              last_chief_admin,
              group_not_empty,
              group_name_taken,
              reference_number_taken,
              email_taken,
              person_not_active,
              import_unreadable,
              import_header_not_found,
              import_too_many_rows,
              import_quote_unclosed,
              import_several_sheets,
              internal_error,
              service_unavailable,
            ]
        message: { type: string }
        field: { type: string }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    RegistrationInput:
      type: object
      additionalProperties: false
      required: [orgName, orgType, applicantName, email, password, timezone]
      properties:
        orgName: { $ref: '#/components/schemas/Name' }
        orgType: { $ref: '#/components/schemas/OrganisationType' }
        applicantName: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        timezone: { $ref: '#/components/schemas/Timezone' }
        isPersonal: { type: boolean }
    Organisation:
      type: object
      required: [id, name, type, feverThresholdC, timezone, isPersonal, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        type: { $ref: '#/components/schemas/OrganisationType' }
        feverThresholdC: { type: number }
        timezone: { type: string }
        isPersonal:
          type: boolean
          description: Cleared when the owner adds a person or a group.
        createdAt: { $ref: '#/components/schemas/Instant' }
    Person:
      type: object
      required:
        [
          id,
          orgId,
          name,
          email,
          role,
          groupId,
          groupName,
          status,
          referenceNumber,
          hasSignIn,
          reminderTime,
          feverAlertsEnabled,
          invitation,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        groupId: { $ref: '#/components/schemas/NullableId' }
        groupName: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/PersonStatus' }
        referenceNumber: { type: string, nullable: true }
        hasSignIn: { type: boolean }
        reminderTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        feverAlertsEnabled: { type: boolean }
        invitation:
          type: object
          description: The latest invitation that is neither accepted nor revoked. It may have expired.
          required: [id, expiresAt]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            expiresAt: { $ref: '#/components/schemas/Instant' }
          nullable: true
    GroupSchedule:
      type: object
      required: [id, name, dailyDeadline, measurementWeekdays]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        dailyDeadline: { $ref: '#/components/schemas/TimeOfDay' }
        measurementWeekdays: { $ref: '#/components/schemas/Weekdays' }
    Group:
      type: object
      required: [id, name, dailyDeadline, measurementWeekdays, orgId, adminIds, admins, personCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        dailyDeadline: { $ref: '#/components/schemas/TimeOfDay' }
        measurementWeekdays: { $ref: '#/components/schemas/Weekdays' }
        orgId: { $ref: '#/components/schemas/Id' }
        adminIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        admins:
          type: array
          items:
            type: object
            required: [id, name]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              name: { type: string }
        personCount:
          type: integer
          description: People of any status whose groupId is this group.
    GroupInput:
      type: object
      additionalProperties: false
      required: [name, dailyDeadline]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
          pattern: \S
        dailyDeadline: { $ref: '#/components/schemas/TimeOfDay' }
        measurementWeekdays: { $ref: '#/components/schemas/Weekdays' }
        adminIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          maxItems: 100
          uniqueItems: true
          description: A member listed here is promoted to groupAdmin.
    Me:
      type: object
      required: [person, organisation, group, administeredGroups]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        organisation: { $ref: '#/components/schemas/Organisation' }
        group:
          type: object
          required: [id, name, dailyDeadline, measurementWeekdays]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
            dailyDeadline: { $ref: '#/components/schemas/TimeOfDay' }
            measurementWeekdays: { $ref: '#/components/schemas/Weekdays' }
          nullable: true
        administeredGroups:
          type: array
          items: { $ref: '#/components/schemas/GroupSchedule' }
    Invitation:
      type: object
      required: [id, orgId, personId, email, role, groupId, status, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        personId: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        groupId: { $ref: '#/components/schemas/NullableId' }
        status:
          type: string
          enum: [sent, accepted, revoked, expired]
        expiresAt: { $ref: '#/components/schemas/Instant' }
    Absence:
      type: object
      additionalProperties: false
      required: [startDate, endDate, reason]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        reason:
          type: string
          enum: [sick, other]
    CurrentAbsence:
      type: object
      description: The absence that covers the requested day, or today.
      required: [startDate, endDate, reason]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        reason:
          type: string
          enum: [sick, other]
      nullable: true
    ReadingInput:
      type: object
      additionalProperties: false
      required: [id, valueC, method, measuredAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        valueC: { $ref: '#/components/schemas/Temperature' }
        method: { $ref: '#/components/schemas/Method' }
        measuredAt: { $ref: '#/components/schemas/Instant' }
        symptoms: { $ref: '#/components/schemas/Symptoms' }
        note: { $ref: '#/components/schemas/Note' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        isProxy: { type: boolean }
        personId:
          type: string
          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          description: Required when isProxy is true.
    Reading:
      type: object
      required:
        [
          id,
          orgId,
          personId,
          personName,
          referenceNumber,
          groupId,
          groupName,
          valueC,
          method,
          measuredAt,
          localDate,
          symptoms,
          note,
          enteredById,
          enteredByRole,
          isProxy,
          isFever,
          feverThresholdC,
          createdAt,
          updatedAt,
          deleted,
          isEdited,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        personId: { $ref: '#/components/schemas/Id' }
        personName: { type: string }
        referenceNumber: { type: string, nullable: true }
        groupId: { $ref: '#/components/schemas/NullableId' }
        groupName: { type: string, nullable: true }
        valueC: { type: number }
        method: { $ref: '#/components/schemas/Method' }
        measuredAt: { $ref: '#/components/schemas/Instant' }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        symptoms: { $ref: '#/components/schemas/Symptoms' }
        note: { type: string }
        enteredById: { $ref: '#/components/schemas/Id' }
        enteredByRole: { $ref: '#/components/schemas/Role' }
        isProxy: { type: boolean }
        isFever: { type: boolean }
        feverThresholdC: { type: number }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }
        isEdited:
          type: boolean
          description: True when an edit revision exists.
        enteredByName:
          type: string
          description: Only from getReading, for administrators.
        revisions:
          type: array
          items: { $ref: '#/components/schemas/ReadingRevision' }
          description: Only from getReading, for administrators. Newest first.
    ReadingRevision:
      type: object
      required: [action, changedById, changedByName, changedAt, previous]
      properties:
        action:
          type: string
          enum: [edit, delete]
        changedById: { $ref: '#/components/schemas/Id' }
        changedByName: { type: string }
        changedAt: { $ref: '#/components/schemas/Instant' }
        previous:
          type: object
          required: [valueC, method, measuredAt, symptoms, note, isFever]
          properties:
            valueC: { type: number }
            method: { $ref: '#/components/schemas/Method' }
            measuredAt: { $ref: '#/components/schemas/Instant' }
            symptoms: { $ref: '#/components/schemas/Symptoms' }
            note: { type: string }
            isFever: { type: boolean }
    Counts:
      type: object
      required: [measuredCount, unmeasuredCount, feverCount, absentCount]
      properties:
        measuredCount: { type: integer }
        unmeasuredCount: { type: integer }
        feverCount: { type: integer }
        absentCount: { type: integer }
    RosterReading:
      type: object
      required:
        [id, valueC, method, measuredAt, symptoms, isFever, isProxy, enteredById, enteredByName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        valueC: { type: number }
        method: { $ref: '#/components/schemas/Method' }
        measuredAt: { $ref: '#/components/schemas/Instant' }
        symptoms: { $ref: '#/components/schemas/Symptoms' }
        isFever: { type: boolean }
        isProxy: { type: boolean }
        enteredById: { $ref: '#/components/schemas/Id' }
        enteredByName: { type: string }
    RosterPerson:
      type: object
      required:
        [
          id,
          name,
          referenceNumber,
          groupId,
          groupName,
          measurementStatus,
          hasFever,
          latestReading,
          maxValueC,
          readings,
          absence,
          deadlineAt,
          remindedAt,
          hasHighRiskItinerary,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        referenceNumber: { type: string, nullable: true }
        groupId: { $ref: '#/components/schemas/NullableId' }
        groupName: { type: string, nullable: true }
        measurementStatus: { $ref: '#/components/schemas/MeasurementStatus' }
        hasFever: { type: boolean }
        latestReading:
          type: object
          required:
            [id, valueC, method, measuredAt, symptoms, isFever, isProxy, enteredById, enteredByName]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            valueC: { type: number }
            method: { $ref: '#/components/schemas/Method' }
            measuredAt: { $ref: '#/components/schemas/Instant' }
            symptoms: { $ref: '#/components/schemas/Symptoms' }
            isFever: { type: boolean }
            isProxy: { type: boolean }
            enteredById: { $ref: '#/components/schemas/Id' }
            enteredByName: { type: string }
          nullable: true
        maxValueC: { type: number, nullable: true }
        readings:
          type: array
          items: { $ref: '#/components/schemas/RosterReading' }
          description: The day's non-deleted readings, newest first.
        absence: { $ref: '#/components/schemas/CurrentAbsence' }
        deadlineAt: { $ref: '#/components/schemas/NullableInstant' }
        remindedAt:
          type: string
          format: date-time
          nullable: true
          description: The last reminder of the day.
        hasHighRiskItinerary: { type: boolean }
    Roster:
      type: object
      required:
        [
          groupId,
          groupName,
          localDate,
          dailyDeadline,
          measurementWeekdays,
          isMeasurementDay,
          deadlineAt,
          invitedCount,
          counts,
          people,
        ]
      properties:
        groupId: { $ref: '#/components/schemas/Id' }
        groupName: { type: string }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        dailyDeadline: { $ref: '#/components/schemas/TimeOfDay' }
        measurementWeekdays: { $ref: '#/components/schemas/Weekdays' }
        isMeasurementDay: { type: boolean }
        deadlineAt: { $ref: '#/components/schemas/Instant' }
        invitedCount: { type: integer }
        counts: { $ref: '#/components/schemas/Counts' }
        people:
          type: array
          items: { $ref: '#/components/schemas/RosterPerson' }
          description: Ordered by name.
    DailySummary:
      type: object
      required: [localDate, counts, absentSickCount, invitedCount, personCount, groups]
      properties:
        localDate: { $ref: '#/components/schemas/LocalDate' }
        counts: { $ref: '#/components/schemas/Counts' }
        absentSickCount: { type: integer }
        invitedCount: { type: integer }
        personCount:
          type: integer
          description: Active and invited people, the caller included.
        groups:
          type: array
          items:
            type: object
            required: [groupId, name, deadlineAt, isMeasurementDay, counts]
            properties:
              groupId: { $ref: '#/components/schemas/NullableId' }
              name: { type: string }
              deadlineAt: { $ref: '#/components/schemas/NullableInstant' }
              isMeasurementDay: { type: boolean }
              counts: { $ref: '#/components/schemas/Counts' }
          description:
            Every group by name. A last row with a null groupId holds the counted people who are on
            no roster, if there are any.
    ItineraryInput:
      type: object
      additionalProperties: false
      required: [id, place, startDate, endDate, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        place:
          type: string
          minLength: 1
          maxLength: 100
          pattern: \S
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        purpose: { type: string, maxLength: 200 }
        highRisk: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    Itinerary:
      type: object
      required:
        [
          id,
          orgId,
          personId,
          place,
          startDate,
          endDate,
          purpose,
          highRisk,
          createdAt,
          updatedAt,
          deleted,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        personId: { $ref: '#/components/schemas/Id' }
        place: { type: string }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        purpose: { type: string }
        highRisk: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }
    AnnouncementInput:
      type: object
      additionalProperties: false
      required: [id, title, body, status, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title:
          type: string
          minLength: 1
          maxLength: 80
          pattern: \S
        body:
          type: string
          maxLength: 2000
          description: May be blank only in a draft.
        pinned: { type: boolean }
        status: { $ref: '#/components/schemas/AnnouncementStatus' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    Announcement:
      type: object
      required:
        [
          id,
          orgId,
          authorId,
          authorName,
          title,
          body,
          pinned,
          status,
          publishedAt,
          updatedAt,
          deleted,
          isRead,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string }
        title: { type: string }
        body: { type: string }
        pinned: { type: boolean }
        status: { $ref: '#/components/schemas/AnnouncementStatus' }
        publishedAt: { $ref: '#/components/schemas/NullableInstant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deleted: { type: boolean }
        isRead:
          type: boolean
          description: Always true for the author.
        readCount:
          type: integer
          description: Only from getAnnouncement, for chief administrators. Excludes the author.
        audienceCount:
          type: integer
          description: Active people with a sign-in, except the author. Accompanies readCount.
    ReportJob:
      type: object
      required:
        [id, orgId, requestedById, from, to, groupId, groupName, status, error, rowCount, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        requestedById: { $ref: '#/components/schemas/Id' }
        from: { $ref: '#/components/schemas/LocalDate' }
        to: { $ref: '#/components/schemas/LocalDate' }
        groupId: { $ref: '#/components/schemas/NullableId' }
        groupName: { type: string, nullable: true }
        status:
          type: string
          enum: [queued, sent, failed]
        error:
          type: string
          enum: [report_too_large, requester_not_chief_admin, delivery_failed, null]
          nullable: true
        rowCount: { type: integer, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ImportResult:
      type: object
      required: [newGroupNames, rows]
      properties:
        newGroupNames:
          type: array
          items: { type: string }
        rows:
          type: array
          items:
            type: object
            required: [rowNumber, name, email, referenceNumber, role, groupName, importAction]
            properties:
              rowNumber:
                type: integer
                description: The row number that a spreadsheet shows.
              name: { type: string }
              email: { type: string, nullable: true }
              referenceNumber: { type: string, nullable: true }
              role: { $ref: '#/components/schemas/Role' }
              groupName: { type: string, nullable: true }
              importAction:
                type: string
                enum: [invite, create, skip, error]
              errorCode:
                type: string
                enum:
                  [
                    too_many_cells,
                    name_missing,
                    name_too_long,
                    email_invalid,
                    email_repeated,
                    email_required_for_role,
                    account_exists,
                    role_unknown,
                    group_name_too_long,
                    reference_number_too_long,
                    reference_number_repeated,
                    indistinguishable_row,
                  ]
