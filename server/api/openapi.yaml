openapi: 3.0.3
info:
  title: Daylift API
  version: 1.0.0
  description: >-
    Every record belongs to the organisation of the caller's session. Another organisation's id gives 404, a
    wrong role or an unassigned driver 403, and a broken rule of state 409. Instants are UTC; dates and times
    of day are in the organisation's time zone.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags:
        - operations
      summary: Report that the process runs
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'
  /readyz:
    get:
      operationId: getReadiness
      tags:
        - operations
      summary: Report that the database answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'
  /auth/request:
    post:
      operationId: requestCode
      tags:
        - auth
      summary: E-mail a six-digit sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
      responses:
        '202':
          description: Accepted
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
        - auth
      summary: Exchange a code for a session
      description: >-
        A wrong or expired code gives 401 invalid_code. 409 organisation_required and
        organisation_selection_required leave the code usable.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: revokeSession
      tags:
        - auth
      summary: End the session
      responses:
        '204':
          description: No content
        default:
          $ref: '#/components/responses/Error'
  /users/me:
    get:
      operationId: getCurrentUser
      tags:
        - users
      summary: Read the caller's account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCurrentUser
      tags:
        - users
      summary: Update the caller's account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CurrentUserUpdate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteCurrentUser
      tags:
        - users
      summary: Delete the caller's account
      responses:
        '204':
          description: No content
        default:
          $ref: '#/components/responses/Error'
  /users:
    get:
      operationId: listUsers
      tags:
        - users
      summary: 'List people, deactivated ones included'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createUser
      tags:
        - users
      summary: Add and invite a person
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserCreation'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
  '/users/{id}':
    patch:
      operationId: updateUser
      tags:
        - users
      summary: Update or deactivate a person
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
  '/organisations/{id}':
    get:
      operationId: getOrganisation
      tags:
        - organisations
      summary: Read the organisation
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateOrganisation
      tags:
        - organisations
      summary: Update the organisation
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationUpdate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
        default:
          $ref: '#/components/responses/Error'
  /passengers:
    get:
      operationId: listPassengers
      tags:
        - passengers
      summary: List active passengers by name
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassengerList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPassenger
      tags:
        - passengers
      summary: Create a passenger with a QR token
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PassengerCreation'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  /passengers/import:
    post:
      operationId: importPassengers
      tags:
        - passengers
      summary: Import passengers from CSV or XLSX
      parameters:
        - name: dryRun
          in: query
          description: Report without writing
          schema:
            type: boolean
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassengerImportReport'
        default:
          $ref: '#/components/responses/Error'
  /passengers/import-template:
    get:
      operationId: getImportTemplate
      tags:
        - passengers
      summary: Download the import template
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /passengers/cards:
    post:
      operationId: renderCards
      tags:
        - passengers
      summary: Render wallet-sized cards
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardSelection'
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          headers:
            Incomplete-Passenger-Ids:
              description: Comma-separated ids of passengers whose names hold characters that the font lacks.
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}':
    get:
      operationId: getPassenger
      tags:
        - passengers
      summary: Read a passenger
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePassenger
      tags:
        - passengers
      summary: Update a passenger
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PassengerUpdate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePassenger
      tags:
        - passengers
      summary: 'Delete a passenger, or archive one who is on any trip'
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: No content
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}/photo':
    get:
      operationId: getPassengerPhoto
      tags:
        - passengers
      summary: Download the photo
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: size
          in: query
          schema:
            $ref: '#/components/schemas/PhotoSize'
        - name: version
          in: query
          schema:
            type: string
            maxLength: 200
        - name: If-None-Match
          in: header
          schema:
            type: string
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          headers:
            ETag:
              description: Validator of this photo and size.
              required: true
              schema:
                type: string
            Cache-Control:
              description: Always private.
              required: true
              schema:
                type: string
        '304':
          description: Not modified
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: replacePassengerPhoto
      tags:
        - passengers
      summary: Upload the photo
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - photo
              properties:
                photo:
                  type: string
                  format: binary
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}/qr-token':
    post:
      operationId: replaceQrToken
      tags:
        - passengers
      summary: Replace a lost card
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}/nfc-uid':
    put:
      operationId: bindNfcUid
      tags:
        - passengers
      summary: Bind an NFC card
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NfcBinding'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unbindNfcUid
      tags:
        - passengers
      summary: Unbind the NFC card
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}/face':
    put:
      operationId: enrolFace
      tags:
        - faces
      summary: Enrol a reference face
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - photo
                - consentGivenBy
              properties:
                photo:
                  type: string
                  format: binary
                consentGivenBy:
                  type: string
                  minLength: 1
                  maxLength: 200
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeFace
      tags:
        - faces
      summary: Erase the reference face
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}/invitations':
    post:
      operationId: inviteFamilyMember
      tags:
        - passengers
      summary: 'Invite a family member, or link an existing one'
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FamilyInvitation'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}/absences':
    post:
      operationId: createPlannedAbsence
      tags:
        - passengers
      summary: Plan an absence
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlannedAbsenceCreation'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  '/passengers/{id}/absences/{absenceId}':
    delete:
      operationId: deletePlannedAbsence
      tags:
        - passengers
      summary: Remove a planned absence
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: absenceId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passenger'
        default:
          $ref: '#/components/responses/Error'
  /faces/match:
    post:
      operationId: matchFace
      tags:
        - faces
      summary: Score a frame against the reference face
      description: A score of 0.80 or more passes. A face event takes its score from the match with the same clientId.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - passengerId
                - clientId
                - frame
              properties:
                passengerId:
                  type: string
                  format: uuid
                clientId:
                  type: string
                  format: uuid
                frame:
                  type: string
                  format: binary
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FaceMatch'
        default:
          $ref: '#/components/responses/Error'
  /addresses:
    get:
      operationId: searchAddresses
      tags:
        - addresses
      summary: Search the organisation's address table
      parameters:
        - name: query
          in: query
          required: true
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
        default:
          $ref: '#/components/responses/Error'
  /addresses/import:
    post:
      operationId: importAddresses
      tags:
        - addresses
      summary: Import an OpenAddresses CSV
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AddressImportReport'
        default:
          $ref: '#/components/responses/Error'
  /routes:
    get:
      operationId: listRoutes
      tags:
        - routes
      summary: List routes by name
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createRoute
      tags:
        - routes
      summary: Create a route with its stops
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteCreation'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
        default:
          $ref: '#/components/responses/Error'
  '/routes/{id}':
    get:
      operationId: getRoute
      tags:
        - routes
      summary: Read a route
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: replaceRoute
      tags:
        - routes
      summary: Replace a route and its stops
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteUpdate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteRoute
      tags:
        - routes
      summary: Delete a route and its Scheduled trips
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: No content
        default:
          $ref: '#/components/responses/Error'
  '/routes/{id}/stops':
    get:
      operationId: listRouteStops
      tags:
        - routes
      summary: List a route's stops
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StopList'
        default:
          $ref: '#/components/responses/Error'
  /trips:
    get:
      operationId: listTrips
      tags:
        - trips
      summary: 'List trips, latest date first, then by planned start'
      description: A driver gets only their own trips.
      parameters:
        - name: date
          in: query
          schema:
            type: string
            format: date
        - name: startDate
          in: query
          schema:
            type: string
            format: date
        - name: endDate
          in: query
          schema:
            type: string
            format: date
        - name: state
          in: query
          schema:
            $ref: '#/components/schemas/TripState'
        - name: driverId
          in: query
          schema:
            type: string
            format: uuid
        - name: passengerId
          in: query
          schema:
            type: string
            format: uuid
        - name: includeOpen
          in: query
          description: Also return open trips of any date
          schema:
            type: boolean
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 200
        - name: limit
          in: query
          description: 50 by default
          schema:
            type: integer
            minimum: 1
            maximum: 200
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripSummaryList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTrip
      tags:
        - trips
      summary: Create a trip from a route
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripCreation'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
  /trip-conflicts:
    get:
      operationId: listTripConflicts
      tags:
        - trips
      summary: List the double bookings that a trip would cause
      parameters:
        - name: routeId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: driverId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: date
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: plannedStart
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/TimeOfDay'
        - name: excludedTripId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripConflictList'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}':
    get:
      operationId: getTrip
      tags:
        - trips
      summary: Read a trip
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTrip
      tags:
        - trips
      summary: 'Change the driver, or the time of a Scheduled trip'
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripUpdate'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/cancel':
    post:
      operationId: cancelTrip
      tags:
        - trips
      summary: Cancel a trip
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/start':
    post:
      operationId: startTrip
      tags:
        - trips
      summary: Start a trip
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripStart'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/end':
    post:
      operationId: endTrip
      tags:
        - trips
      summary: End a trip
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripEnd'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/statuses':
    get:
      operationId: listTripStatuses
      tags:
        - trips
      summary: List passenger statuses
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassengerTripStatusList'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/events':
    post:
      operationId: recordEvent
      tags:
        - trips
      summary: Record a passenger event
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventCreation'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventReceipt'
        default:
          $ref: '#/components/responses/Error'
    get:
      operationId: listEvents
      tags:
        - trips
      summary: 'List events by time, refused ones included'
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerificationEventList'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/position':
    post:
      operationId: recordPosition
      tags:
        - trips
      summary: Record the driver's position
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionUpdate'
      responses:
        '204':
          description: No content
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/notes':
    get:
      operationId: listTripNotes
      tags:
        - trips
      summary: List correction notes
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripNoteList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTripNote
      tags:
        - trips
      summary: Add a correction note
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripNoteCreation'
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripNote'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/passengers/{passengerId}':
    put:
      operationId: addTripPassenger
      tags:
        - trips
      summary: Add or move a passenger to a Scheduled trip for one day
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: passengerId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripPassengerAddition'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeTripPassenger
      tags:
        - trips
      summary: Take a passenger off a Scheduled trip for one day
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: passengerId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/passengers/{passengerId}/close':
    post:
      operationId: closePassengerRecord
      tags:
        - trips
      summary: Close the record of a passenger on board a cancelled trip
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: passengerId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordClosure'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/manifest':
    get:
      operationId: renderTripManifest
      tags:
        - trips
      summary: Render a printable list of stops and passengers
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          headers:
            Incomplete-Passenger-Ids:
              description: Comma-separated ids of passengers whose names hold characters that the font lacks.
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/export':
    get:
      operationId: exportTrip
      tags:
        - exports
      summary: Export a trip's events and notes
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /exports/rides:
    get:
      operationId: exportRides
      tags:
        - exports
      summary: Export one row for each passenger and ride
      parameters:
        - name: startDate
          in: query
          required: true
          schema:
            type: string
            format: date
        - name: endDate
          in: query
          required: true
          description: Inclusive. At most 366 days in all
          schema:
            type: string
            format: date
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /board:
    get:
      operationId: getBoard
      tags:
        - board
      summary: Read the live board
      parameters:
        - name: date
          in: query
          description: Today by default
          schema:
            type: string
            format: date
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
        default:
          $ref: '#/components/responses/Error'
  '/trips/{id}/alert-acknowledgements':
    post:
      operationId: acknowledgeAlert
      tags:
        - board
      summary: Acknowledge an alert
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertAcknowledgement'
      responses:
        '204':
          description: No content
        default:
          $ref: '#/components/responses/Error'
  /family/status:
    get:
      operationId: getFamilyStatus
      tags:
        - family
      summary: Read the status of linked passengers
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FamilyStatus'
        default:
          $ref: '#/components/responses/Error'
  /notices:
    get:
      operationId: listNotices
      tags:
        - family
      summary: 'List notices, latest first'
      parameters:
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 200
        - name: limit
          in: query
          description: 50 by default
          schema:
            type: integer
            minimum: 1
            maximum: 200
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticeList'
        default:
          $ref: '#/components/responses/Error'
  /notices/read:
    post:
      operationId: markNoticesRead
      tags:
        - family
      summary: Mark notices as read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeSelection'
      responses:
        '204':
          description: No content
        default:
          $ref: '#/components/responses/Error'
  /websocket:
    get:
      operationId: openWebSocket
      tags:
        - live
      summary: Open the live update socket
      description: >-
        The client sends a SocketGreeting and then receives SocketMessage values. Close code 4401 means that
        the session is invalid or revoked.
      security: []
      responses:
        '101':
          description: Switching protocols
        default:
          $ref: '#/components/responses/Error'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthenticated
        - invalid_code
        - forbidden
        - not_found
        - rate_limited
        - payload_too_large
        - limit_exceeded
        - internal_error
        - service_unavailable
        - organisation_required
        - organisation_selection_required
        - sign_up_disabled
        - invalid_email
        - invalid_timezone
        - email_in_use
        - last_coordinator
        - driver_has_trips
        - reference_in_use
        - nfc_uid_in_use
        - passenger_on_board
        - invalid_image
        - image_too_large
        - invalid_route
        - stale_route
        - route_in_use
        - invalid_driver
        - invalid_trip_state
        - trip_already_in_progress
        - passengers_on_board
        - vehicle_check_required
        - passenger_not_on_trip
        - passenger_already_on_trip
        - home_location_required
        - invalid_transition
        - wrong_passenger
        - reason_required
        - receiver_required
        - client_id_in_use
        - face_unavailable
        - face_not_enrolled
        - face_match_missing
        - no_face
        - multiple_faces
        - face_too_small
        - unreadable_file
        - empty_file
        - missing_columns
        - too_many_rows
        - invalid_date_range
    ApiError:
      type: object
      required:
        - code
        - message
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English. The app words the error from code
        field:
          type: string
          description: The request field that caused the error
        limit:
          type: integer
          description: The limit that the request exceeded
        names:
          type: array
          items:
            type: string
          description: 'The passengers, routes or columns that the error concerns'
        organisations:
          type: array
          items:
            $ref: '#/components/schemas/OrganisationChoice'
          description: Set with organisation_selection_required
    OrganisationChoice:
      type: object
      required:
        - id
        - name
        - role
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
    Role:
      type: string
      enum:
        - driver
        - coordinator
        - family
    Language:
      type: string
      enum:
        - en
        - es
    Weekday:
      type: string
      enum:
        - mon
        - tue
        - wed
        - thu
        - fri
        - sat
        - sun
    Assistance:
      type: string
      enum:
        - wheelchair
        - walker
        - escort
    RouteType:
      type: string
      enum:
        - morning
        - afternoon
    StopKind:
      type: string
      enum:
        - pickup
        - dropoff
        - centre
    TripState:
      type: string
      enum:
        - Scheduled
        - InProgress
        - Completed
        - Cancelled
    PassengerStatus:
      type: string
      enum:
        - Pending
        - PickedUp
        - DroppedOff
        - Absent
    EventAction:
      type: string
      enum:
        - pickup
        - dropoff
        - absent
        - handoverFailed
    VerificationMethod:
      type: string
      enum:
        - qr
        - face
        - nfc
        - manual
    VerificationResult:
      type: string
      enum:
        - success
        - fail
    AbsenceReason:
      type: string
      description: Only the server sets planned.
      enum:
        - noAnswer
        - unwell
        - declined
        - otherTransport
        - inHospital
        - other
        - planned
    AbsencePeriod:
      type: string
      enum:
        - morning
        - afternoon
        - both
    EventFlag:
      type: string
      enum:
        - override
        - cardReplaced
        - passengerRemoved
        - tripCancelled
        - formerDriver
        - otherLocation
    DropoffPlace:
      type: string
      enum:
        - home
        - centre
        - other
    NoticeKind:
      type: string
      enum:
        - pickedUp
        - droppedOff
        - absent
        - nobodyHome
        - tripCancelled
        - stopNext
        - runningLate
    AlertKind:
      type: string
      enum:
        - notStarted
        - noContact
        - runningLate
        - noAnswer
        - nobodyHome
        - rideLimit
        - cancelledOnBoard
        - notPickedUp
        - refusedEvent
    TimeOfDay:
      type: string
      description: "Wall-clock HH:mm in the organisation's time zone."
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    Coordinates:
      type: object
      required:
        - lat
        - lng
      properties:
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
    Place:
      type: object
      required:
        - address
        - lat
        - lng
      properties:
        address:
          type: string
          maxLength: 500
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
    PlaceList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Place'
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
    CodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
    NewOrganisation:
      type: object
      required:
        - name
        - timezone
        - displayName
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        timezone:
          type: string
          minLength: 1
          maxLength: 200
          description: IANA name
        displayName:
          type: string
          minLength: 1
          maxLength: 200
    CodeVerification:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
        code:
          type: string
          maxLength: 200
        orgId:
          type: string
          format: uuid
        newOrganisation:
          $ref: '#/components/schemas/NewOrganisation'
        language:
          $ref: '#/components/schemas/Language'
    Session:
      type: object
      required:
        - token
        - role
      properties:
        token:
          type: string
        role:
          $ref: '#/components/schemas/Role'
    NoticeSettings:
      type: object
      required:
        - emailEnabled
        - disabledKinds
      properties:
        emailEnabled:
          type: boolean
          description: 'For a coordinator, the alert e-mails'
        disabledKinds:
          type: array
          items:
            $ref: '#/components/schemas/NoticeKind'
          maxItems: 20
    OrganisationSummary:
      type: object
      required:
        - id
        - name
        - timezone
        - phone
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
        phone:
          type: string
    CurrentUser:
      type: object
      required:
        - id
        - orgId
        - email
        - displayName
        - role
        - phone
        - language
        - noticeSettings
        - organisation
        - faceMatchingAvailable
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        phone:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        noticeSettings:
          $ref: '#/components/schemas/NoticeSettings'
        pushId:
          type: string
        organisation:
          $ref: '#/components/schemas/OrganisationSummary'
        faceMatchingAvailable:
          type: boolean
    CurrentUserUpdate:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          maxLength: 40
        language:
          $ref: '#/components/schemas/Language'
        noticeSettings:
          $ref: '#/components/schemas/NoticeSettings'
        pushId:
          type: string
          maxLength: 200
          nullable: true
    Organisation:
      type: object
      required:
        - id
        - name
        - timezone
        - phone
        - maxRideMinutes
        - closureDates
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
        phone:
          type: string
        centre:
          $ref: '#/components/schemas/Place'
        maxRideMinutes:
          type: integer
        closureDates:
          type: array
          items:
            type: string
            format: date
        createdAt:
          type: string
          format: date-time
    OrganisationUpdate:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        timezone:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          maxLength: 40
        centre:
          allOf:
            - $ref: '#/components/schemas/Place'
          description: Also moves the centre stop of every route
        maxRideMinutes:
          type: integer
          minimum: 5
          maximum: 600
        closureDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 500
    User:
      type: object
      required:
        - id
        - orgId
        - email
        - displayName
        - role
        - phone
        - linkedPassengerIds
        - active
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        phone:
          type: string
        linkedPassengerIds:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
    UserList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/User'
    UserCreation:
      type: object
      required:
        - email
        - displayName
        - role
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. A repeated id returns the stored record and creates nothing
        email:
          type: string
          maxLength: 254
        displayName:
          type: string
          minLength: 1
          maxLength: 200
        role:
          $ref: '#/components/schemas/Role'
        phone:
          type: string
          maxLength: 40
        linkedPassengerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
    UserUpdate:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
        displayName:
          type: string
          minLength: 1
          maxLength: 200
        role:
          $ref: '#/components/schemas/Role'
        phone:
          type: string
          maxLength: 40
        linkedPassengerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        active:
          type: boolean
    Contact:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        relationship:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 40
        email:
          type: string
          maxLength: 254
    FamilyMember:
      type: object
      required:
        - id
        - displayName
        - email
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
    RouteReference:
      type: object
      required:
        - id
        - name
        - type
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/RouteType'
    FaceConsent:
      type: object
      required:
        - givenBy
        - at
      properties:
        givenBy:
          type: string
        at:
          type: string
          format: date-time
    PlannedAbsence:
      type: object
      required:
        - id
        - startDate
        - endDate
        - period
        - note
      properties:
        id:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive
        period:
          $ref: '#/components/schemas/AbsencePeriod'
        note:
          type: string
    PlannedAbsenceCreation:
      type: object
      required:
        - startDate
        - endDate
        - period
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. A repeated id returns the stored record and creates nothing
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        period:
          $ref: '#/components/schemas/AbsencePeriod'
        note:
          type: string
          maxLength: 200
    Passenger:
      type: object
      required:
        - id
        - orgId
        - name
        - reference
        - notes
        - driverNote
        - assistance
        - handoverRequired
        - homeAddress
        - contacts
        - familyMembers
        - attendanceDays
        - plannedAbsences
        - routes
        - qrToken
        - faceEnrolled
        - active
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        reference:
          type: string
        photoUrl:
          type: string
          description: 'Path relative to the API, with a version parameter that changes with the photo'
        notes:
          type: string
          description: 'Care notes, for coordinators only'
        driverNote:
          type: string
        assistance:
          type: array
          items:
            $ref: '#/components/schemas/Assistance'
        handoverRequired:
          type: boolean
        homeAddress:
          type: string
        homeCoordinates:
          $ref: '#/components/schemas/Coordinates'
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        familyMembers:
          type: array
          items:
            $ref: '#/components/schemas/FamilyMember'
          description: Linked active accounts
        attendanceDays:
          type: array
          items:
            $ref: '#/components/schemas/Weekday'
        plannedAbsences:
          type: array
          items:
            $ref: '#/components/schemas/PlannedAbsence'
          description: Current and future
        routes:
          type: array
          items:
            $ref: '#/components/schemas/RouteReference'
        qrToken:
          type: string
        nfcUid:
          type: string
        faceEnrolled:
          type: boolean
        faceConsent:
          $ref: '#/components/schemas/FaceConsent'
        active:
          type: boolean
    PassengerList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Passenger'
    PassengerCreation:
      type: object
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. A repeated id returns the stored record and creates nothing
        name:
          type: string
          minLength: 1
          maxLength: 200
        reference:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 2000
        driverNote:
          type: string
          maxLength: 2000
        assistance:
          type: array
          items:
            $ref: '#/components/schemas/Assistance'
          maxItems: 3
        handoverRequired:
          type: boolean
        homeAddress:
          type: string
          maxLength: 500
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
          maxItems: 10
        attendanceDays:
          type: array
          items:
            $ref: '#/components/schemas/Weekday'
          maxItems: 7
          description: All seven by default
        homeCoordinates:
          $ref: '#/components/schemas/Coordinates'
    PassengerUpdate:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        reference:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 2000
        driverNote:
          type: string
          maxLength: 2000
        assistance:
          type: array
          items:
            $ref: '#/components/schemas/Assistance'
          maxItems: 3
        handoverRequired:
          type: boolean
        homeAddress:
          type: string
          maxLength: 500
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
          maxItems: 10
        attendanceDays:
          type: array
          items:
            $ref: '#/components/schemas/Weekday'
          maxItems: 7
          description: All seven by default
        homeCoordinates:
          allOf:
            - $ref: '#/components/schemas/Coordinates'
          nullable: true
        active:
          type: boolean
          description: 'false archives, as DELETE does'
    NfcBinding:
      type: object
      required:
        - nfcUid
      properties:
        nfcUid:
          type: string
          maxLength: 200
          description: Hexadecimal. Stored upper-case without separators
    FamilyInvitation:
      type: object
      required:
        - email
        - displayName
      properties:
        email:
          type: string
          maxLength: 254
        displayName:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          maxLength: 40
    CardSelection:
      type: object
      required:
        - passengerIds
      properties:
        passengerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
    PhotoSize:
      type: string
      enum:
        - full
        - thumbnail
    ImportOutcome:
      type: string
      enum:
        - created
        - updated
        - unchanged
        - invalid
    ImportColumn:
      type: string
      enum:
        - name
        - reference
        - address
        - coordinates
        - assistance
        - notes
        - days
        - contactName
        - contactPhone
        - contactEmail
    ImportProblemCode:
      type: string
      enum:
        - missing
        - invalid
        - tooLong
        - duplicate
        - ambiguous
    ImportProblem:
      type: object
      required:
        - code
        - column
        - value
      properties:
        code:
          $ref: '#/components/schemas/ImportProblemCode'
        column:
          $ref: '#/components/schemas/ImportColumn'
        value:
          type: string
    ImportRow:
      type: object
      required:
        - rowNumber
        - name
        - outcome
        - changedColumns
        - problems
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet shows it
        name:
          type: string
        outcome:
          $ref: '#/components/schemas/ImportOutcome'
        changedColumns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
    PassengerImportReport:
      type: object
      required:
        - createdCount
        - updatedCount
        - unchangedCount
        - invalidCount
        - ignoredHeadings
        - rows
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        invalidCount:
          type: integer
        ignoredHeadings:
          type: array
          items:
            type: string
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
    AddressImportReport:
      type: object
      required:
        - importedCount
        - duplicateCount
        - invalidCount
      properties:
        importedCount:
          type: integer
        duplicateCount:
          type: integer
        invalidCount:
          type: integer
    Stop:
      type: object
      required:
        - id
        - order
        - label
        - address
        - lat
        - lng
        - kind
        - passengerIds
        - plannedOffsetMinutes
      properties:
        id:
          type: string
          format: uuid
        order:
          type: integer
          description: Zero-based
        label:
          type: string
        address:
          type: string
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        kind:
          $ref: '#/components/schemas/StopKind'
        passengerIds:
          type: array
          items:
            type: string
            format: uuid
          description: 'Empty for the centre, whose list is derived'
        plannedOffsetMinutes:
          type: integer
          description: From the trip's planned start
    StopList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
    StopInput:
      type: object
      required:
        - label
        - address
        - lat
        - lng
        - kind
        - passengerIds
      properties:
        id:
          type: string
          format: uuid
          description: Kept when given
        label:
          type: string
          maxLength: 200
        address:
          type: string
          maxLength: 500
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        kind:
          $ref: '#/components/schemas/StopKind'
        passengerIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        plannedOffsetMinutes:
          type: integer
          minimum: 0
          maximum: 10080
    RouteSchedule:
      type: object
      required:
        - weekdays
        - plannedStart
        - driverId
      properties:
        weekdays:
          type: array
          items:
            $ref: '#/components/schemas/Weekday'
          maxItems: 7
        plannedStart:
          $ref: '#/components/schemas/TimeOfDay'
        driverId:
          type: string
          format: uuid
    Route:
      type: object
      required:
        - id
        - orgId
        - name
        - type
        - centreStopId
        - stops
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/RouteType'
        centreStopId:
          type: string
          format: uuid
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
        schedule:
          $ref: '#/components/schemas/RouteSchedule'
        updatedAt:
          type: string
          format: date-time
    RouteList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Route'
    RouteCreation:
      type: object
      required:
        - name
        - type
        - stops
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. A repeated id returns the stored record and creates nothing
        name:
          type: string
          minLength: 1
          maxLength: 200
        type:
          $ref: '#/components/schemas/RouteType'
        stops:
          type: array
          items:
            $ref: '#/components/schemas/StopInput'
          maxItems: 100
          description: 'In order, with one centre stop: last on a morning route, first on an afternoon route'
        schedule:
          allOf:
            - $ref: '#/components/schemas/RouteSchedule'
          description: Absent for a route that does not repeat
    RouteUpdate:
      type: object
      required:
        - name
        - type
        - stops
        - updatedAt
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        type:
          $ref: '#/components/schemas/RouteType'
        stops:
          type: array
          items:
            $ref: '#/components/schemas/StopInput'
          maxItems: 100
          description: 'In order, with one centre stop: last on a morning route, first on an afternoon route'
        schedule:
          allOf:
            - $ref: '#/components/schemas/RouteSchedule'
          description: Absent for a route that does not repeat
        updatedAt:
          type: string
          format: date-time
          description: As last read. Another value gives stale_route
    TripPassenger:
      type: object
      required:
        - id
        - name
        - assistance
        - driverNote
        - handoverRequired
        - contacts
        - faceEnrolled
        - missedMorningTrip
        - addedForDay
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
          description: 'Path relative to the API, with a version parameter that changes with the photo'
        assistance:
          type: array
          items:
            $ref: '#/components/schemas/Assistance'
        driverNote:
          type: string
        handoverRequired:
          type: boolean
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        qrToken:
          type: string
          description: Only while the trip is Scheduled or open
        nfcUid:
          type: string
          description: Only while the trip is Scheduled or open
        faceEnrolled:
          type: boolean
        missedMorningTrip:
          type: boolean
          description: 'On an afternoon trip: the passenger did not come in that morning'
        addedForDay:
          type: boolean
    PassengerTripStatus:
      type: object
      required:
        - tripId
        - passengerId
        - status
        - pickupFailureCount
        - dropoffFailureCount
      properties:
        tripId:
          type: string
          format: uuid
        passengerId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/PassengerStatus'
        pickupAt:
          type: string
          format: date-time
        pickupMethod:
          $ref: '#/components/schemas/VerificationMethod'
        dropoffAt:
          type: string
          format: date-time
        dropoffMethod:
          $ref: '#/components/schemas/VerificationMethod'
        dropoffPlace:
          $ref: '#/components/schemas/DropoffPlace'
        dropoffLocation:
          type: string
        receivedBy:
          type: string
        absentAt:
          type: string
          format: date-time
        absentReason:
          $ref: '#/components/schemas/AbsenceReason'
        absentNote:
          type: string
        handoverFailedAt:
          type: string
          format: date-time
          description: 'Set once nobody was home: a PickedUp passenger is then deferred'
        pickupFailureCount:
          type: integer
        dropoffFailureCount:
          type: integer
    PassengerTripStatusList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PassengerTripStatus'
    StopEta:
      type: object
      required:
        - stopId
        - eta
      properties:
        stopId:
          type: string
          format: uuid
        eta:
          type: string
          format: date-time
    PositionUpdate:
      type: object
      required:
        - lat
        - lng
        - at
      properties:
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        speed:
          type: number
          format: double
          description: Metres a second
        at:
          type: string
          format: date-time
        stopEtas:
          type: array
          items:
            $ref: '#/components/schemas/StopEta'
          maxItems: 101
          description: 'Remaining stops in visiting order: the first is the next stop'
    DriverPosition:
      type: object
      required:
        - lat
        - lng
        - at
        - receivedAt
        - stopEtas
      properties:
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        speed:
          type: number
          format: double
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        stopEtas:
          type: array
          items:
            $ref: '#/components/schemas/StopEta'
    StatusCounts:
      type: object
      required:
        - pending
        - pickedUp
        - droppedOff
        - absent
      properties:
        pending:
          type: integer
        pickedUp:
          type: integer
        droppedOff:
          type: integer
        absent:
          type: integer
    TripSummary:
      type: object
      required:
        - id
        - name
        - type
        - driverId
        - driverName
        - driverPhone
        - date
        - plannedStart
        - state
        - isOpen
        - stopCount
        - finalStopCount
        - statusCounts
        - flaggedEventCount
      properties:
        id:
          type: string
          format: uuid
        routeId:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/RouteType'
        driverId:
          type: string
          format: uuid
        driverName:
          type: string
        driverPhone:
          type: string
        needsDriver:
          type: boolean
          description: The trip is Scheduled and its driver is no longer an active driver
        date:
          type: string
          format: date
        plannedStart:
          $ref: '#/components/schemas/TimeOfDay'
        state:
          $ref: '#/components/schemas/TripState'
        isOpen:
          type: boolean
          description: 'InProgress, or Cancelled with someone on board'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        position:
          $ref: '#/components/schemas/DriverPosition'
        delayMinutes:
          type: integer
          description: 'The next ETA against its planned time, while the position is under 2 minutes old'
        stopCount:
          type: integer
        finalStopCount:
          type: integer
          description: Stops whose passengers all have a final status for that stop
        statusCounts:
          $ref: '#/components/schemas/StatusCounts'
        flaggedEventCount:
          type: integer
          description: Flagged or refused events
    TripSummaryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TripSummary'
        nextCursor:
          type: string
    Trip:
      type: object
      description: All that a driver needs to run the trip offline.
      required:
        - id
        - name
        - type
        - driverId
        - driverName
        - driverPhone
        - date
        - plannedStart
        - state
        - isOpen
        - stopSnapshot
        - passengers
        - statuses
        - recordedClientIds
        - fetchedAt
      properties:
        id:
          type: string
          format: uuid
        routeId:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/RouteType'
        driverId:
          type: string
          format: uuid
        driverName:
          type: string
        driverPhone:
          type: string
        needsDriver:
          type: boolean
          description: The trip is Scheduled and its driver is no longer an active driver
        date:
          type: string
          format: date
        plannedStart:
          $ref: '#/components/schemas/TimeOfDay'
        state:
          $ref: '#/components/schemas/TripState'
        isOpen:
          type: boolean
          description: 'InProgress, or Cancelled with someone on board'
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        position:
          $ref: '#/components/schemas/DriverPosition'
        delayMinutes:
          type: integer
          description: 'The next ETA against its planned time, while the position is under 2 minutes old'
        cancelledAt:
          type: string
          format: date-time
        vehicleCheckedAt:
          type: string
          format: date-time
        stopSnapshot:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
        passengers:
          type: array
          items:
            $ref: '#/components/schemas/TripPassenger'
        statuses:
          type: array
          items:
            $ref: '#/components/schemas/PassengerTripStatus'
        recordedClientIds:
          type: array
          items:
            type: string
            format: uuid
          description: 'The clientId of every start, end and event that this copy reflects'
        fetchedAt:
          type: string
          format: date-time
          description: Server time. Events return it as tripFetchedAt
    TripCreation:
      type: object
      required:
        - routeId
        - driverId
        - date
        - plannedStart
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. A repeated id returns the stored record and creates nothing
        routeId:
          type: string
          format: uuid
        driverId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        plannedStart:
          $ref: '#/components/schemas/TimeOfDay'
    TripUpdate:
      type: object
      properties:
        driverId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        plannedStart:
          $ref: '#/components/schemas/TimeOfDay'
    TripStart:
      type: object
      required:
        - clientId
        - at
      properties:
        clientId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
    TripEnd:
      type: object
      required:
        - clientId
        - at
        - vehicleEmptyConfirmed
      properties:
        clientId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        vehicleEmptyConfirmed:
          type: boolean
    TripConflictKind:
      type: string
      enum:
        - driver
        - passenger
    TripConflict:
      type: object
      required:
        - kind
        - personName
        - tripId
        - tripName
        - plannedStart
      properties:
        kind:
          $ref: '#/components/schemas/TripConflictKind'
        personName:
          type: string
        tripId:
          type: string
          format: uuid
        tripName:
          type: string
        plannedStart:
          $ref: '#/components/schemas/TimeOfDay'
    TripConflictList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TripConflict'
    TripPassengerAddition:
      type: object
      properties:
        stopId:
          type: string
          format: uuid
          description: "An existing stop. Without it, a stop is added at the passenger's home"
        fromTripId:
          type: string
          format: uuid
          description: The Scheduled trip of the same date that the passenger leaves
    EventCreation:
      type: object
      required:
        - clientId
        - passengerId
        - action
        - method
        - result
        - at
      properties:
        clientId:
          type: string
          format: uuid
        passengerId:
          type: string
          format: uuid
        stopId:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/EventAction'
        method:
          $ref: '#/components/schemas/VerificationMethod'
        result:
          $ref: '#/components/schemas/VerificationResult'
        credential:
          type: string
          maxLength: 200
          description: 'The scanned QR token or NFC UID. Compared, never stored'
        reason:
          type: string
          maxLength: 2000
          description: Required for a manual pickup or drop-off and for a drop-off at another location
        absentReason:
          allOf:
            - $ref: '#/components/schemas/AbsenceReason'
          description: 'For action absent. Defaults to other, which requires reason'
        receivedBy:
          type: string
          maxLength: 200
        dropoffLocation:
          type: string
          maxLength: 200
          description: Where a drop-off away from the trip's stops took place
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          nullable: true
        at:
          type: string
          format: date-time
        tripFetchedAt:
          type: string
          format: date-time
    EventReceipt:
      type: object
      description: 'The stored result. A repeated clientId returns the same receipt, or the same refusal.'
      required:
        - id
        - clientId
        - result
        - flags
        - at
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        result:
          $ref: '#/components/schemas/VerificationResult'
        score:
          type: number
          format: double
        flags:
          type: array
          items:
            $ref: '#/components/schemas/EventFlag'
        at:
          type: string
          format: date-time
    VerificationEvent:
      type: object
      required:
        - id
        - clientId
        - tripId
        - passengerId
        - passengerName
        - driverName
        - action
        - method
        - result
        - lat
        - lng
        - at
        - receivedAt
        - flags
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        passengerId:
          type: string
          format: uuid
        passengerName:
          type: string
        driverName:
          type: string
        stopId:
          type: string
          format: uuid
        stopLabel:
          type: string
        action:
          $ref: '#/components/schemas/EventAction'
        method:
          $ref: '#/components/schemas/VerificationMethod'
        result:
          $ref: '#/components/schemas/VerificationResult'
        score:
          type: number
          format: double
        reason:
          type: string
        absentReason:
          $ref: '#/components/schemas/AbsenceReason'
        receivedBy:
          type: string
        dropoffLocation:
          type: string
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          nullable: true
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          nullable: true
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        flags:
          type: array
          items:
            $ref: '#/components/schemas/EventFlag'
        refusalCode:
          allOf:
            - $ref: '#/components/schemas/ErrorCode'
          description: Set when the event was stored but not applied
    VerificationEventList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/VerificationEvent'
    TripNote:
      type: object
      required:
        - id
        - authorName
        - text
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        passengerId:
          type: string
          format: uuid
        passengerName:
          type: string
        authorName:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    TripNoteList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TripNote'
    TripNoteCreation:
      type: object
      required:
        - text
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. A repeated id returns the stored record and creates nothing
        passengerId:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
    RecordClosure:
      type: object
      required:
        - note
      properties:
        note:
          type: string
          maxLength: 2000
    FaceMatch:
      type: object
      required:
        - score
        - faceFound
      properties:
        score:
          type: number
          format: double
        faceFound:
          type: boolean
    Alert:
      type: object
      required:
        - key
        - kind
        - tripId
        - tripName
        - at
      properties:
        key:
          type: string
          description: Identifies this occurrence for acknowledgement
        kind:
          $ref: '#/components/schemas/AlertKind'
        tripId:
          type: string
          format: uuid
        tripName:
          type: string
        passengerId:
          type: string
          format: uuid
        passengerName:
          type: string
        at:
          type: string
          format: date-time
        minutes:
          type: integer
        contactName:
          type: string
        contactPhone:
          type: string
          description: 'The driver or a contact of the passenger, whichever can resolve the alert'
    AlertAcknowledgement:
      type: object
      required:
        - key
      properties:
        key:
          type: string
          maxLength: 200
    BoardCounts:
      type: object
      description: Each of the day's passengers counts once.
      required:
        - atHome
        - onBoard
        - atCentre
        - absent
      properties:
        atHome:
          type: integer
        onBoard:
          type: integer
        atCentre:
          type: integer
        absent:
          type: integer
    SetupProgress:
      type: object
      required:
        - hasCentre
        - hasDriver
        - hasPassenger
        - hasRoute
        - hasTrip
      properties:
        hasCentre:
          type: boolean
        hasDriver:
          type: boolean
        hasPassenger:
          type: boolean
        hasRoute:
          type: boolean
        hasTrip:
          type: boolean
    Board:
      type: object
      required:
        - date
        - counts
        - alerts
        - trips
        - setup
      properties:
        date:
          type: string
          format: date
        centre:
          $ref: '#/components/schemas/Place'
        counts:
          $ref: '#/components/schemas/BoardCounts'
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
          description: Not acknowledged
        trips:
          type: array
          items:
            $ref: '#/components/schemas/TripSummary'
          description: The date's trips and every open trip
        setup:
          $ref: '#/components/schemas/SetupProgress'
    FamilyRide:
      type: object
      required:
        - tripId
        - type
        - date
        - tripState
        - status
        - driverName
        - plannedPickupAt
        - plannedDropoffAt
      properties:
        tripId:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/RouteType'
        date:
          type: string
          format: date
        tripState:
          $ref: '#/components/schemas/TripState'
        status:
          $ref: '#/components/schemas/PassengerStatus'
        driverName:
          type: string
        plannedPickupAt:
          type: string
          format: date-time
        plannedDropoffAt:
          type: string
          format: date-time
        pickupAt:
          type: string
          format: date-time
        pickupMethod:
          $ref: '#/components/schemas/VerificationMethod'
        dropoffAt:
          type: string
          format: date-time
        dropoffMethod:
          $ref: '#/components/schemas/VerificationMethod'
        dropoffPlace:
          $ref: '#/components/schemas/DropoffPlace'
        dropoffLocation:
          type: string
        receivedBy:
          type: string
        absentAt:
          type: string
          format: date-time
        absentReason:
          $ref: '#/components/schemas/AbsenceReason'
        handoverFailedAt:
          type: string
          format: date-time
        eta:
          type: string
          format: date-time
          description: At the passenger's next stop. Absent after 2 minutes without a position
        positionUpdatedAt:
          type: string
          format: date-time
    FamilyPassenger:
      type: object
      required:
        - id
        - name
        - rides
        - upcomingRides
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        photoUrl:
          type: string
          description: 'Path relative to the API, with a version parameter that changes with the photo'
        rides:
          type: array
          items:
            $ref: '#/components/schemas/FamilyRide'
          description: Today
        upcomingRides:
          type: array
          items:
            $ref: '#/components/schemas/FamilyRide'
          description: The next 7 days
    FamilyStatus:
      type: object
      required:
        - date
        - centreName
        - centrePhone
        - passengers
      properties:
        date:
          type: string
          format: date
        centreName:
          type: string
        centrePhone:
          type: string
        passengers:
          type: array
          items:
            $ref: '#/components/schemas/FamilyPassenger'
    Notice:
      type: object
      required:
        - id
        - kind
        - passengerId
        - passengerName
        - tripType
        - at
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NoticeKind'
        passengerId:
          type: string
          format: uuid
        passengerName:
          type: string
        tripType:
          $ref: '#/components/schemas/RouteType'
        tripDate:
          type: string
          format: date
        at:
          type: string
          format: date-time
          description: The event's time
        readAt:
          type: string
          format: date-time
        dropoffPlace:
          $ref: '#/components/schemas/DropoffPlace'
        dropoffLocation:
          type: string
        receivedBy:
          type: string
        delayMinutes:
          type: integer
    NoticeList:
      type: object
      required:
        - items
        - unreadCount
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notice'
        unreadCount:
          type: integer
        nextCursor:
          type: string
    NoticeSelection:
      type: object
      required:
        - noticeIds
      properties:
        noticeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        includeEarlier:
          type: boolean
          description: Also selects every notice that was created before one of noticeIds
    SocketGreeting:
      type: object
      description: The first and only message from the client.
      required:
        - token
      properties:
        token:
          type: string
        pushId:
          type: string
    SocketTopic:
      type: string
      enum:
        - ready
        - trips
        - familyStatus
        - notices
    SocketMessage:
      type: object
      description: Names what to refetch. ready confirms the greeting.
      required:
        - topic
      properties:
        topic:
          $ref: '#/components/schemas/SocketTopic'
        tripId:
          type: string
          format: uuid
        noticeId:
          type: string
          format: uuid
