openapi: 3.0.3
info:
  title: Siyeza API
  version: 1.0.0
  description: |
    The server validates every request against this file and takes each operation's permitted
    roles from `x-roles`. An authenticated operation without `x-roles` refuses every caller.
    Errors are RFC 9457 problem documents with a stable `code`. A JSON body is at most 100 kB.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }

  /auth/codes:
    post:
      operationId: requestCode
      summary: Send a one-time code by SMS
      security: []
      requestBody: { $ref: '#/components/requestBodies/Phone' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sessions:
    post:
      operationId: createSession
      summary: Exchange a code for a session token, creating the account if it is new
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [phone, code]
              properties:
                phone: { $ref: '#/components/schemas/PhoneInput' }
                code: { type: string, maxLength: 20 }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema:
                type: object
                required: [token, user]
                properties:
                  token: { type: string }
                  user: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sessions/current:
    delete:
      operationId: deleteSession
      summary: Sign out
      x-roles: [driver, family, agent, claimsHandler]
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sessions/current/push-token:
    put:
      operationId: putPushToken
      summary: Register this device for push messages until it signs out
      x-roles: [driver, family]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushDevice' }
      responses:
        '204': { description: The device is registered. }
        default: { $ref: '#/components/responses/Problem' }

  /events:
    get:
      operationId: streamEvents
      summary: Stream the changes that the caller may see
      description: The data of each server-sent event is one `ServerEvent` as JSON.
      x-roles: [driver, family, agent, claimsHandler]
      responses:
        '200':
          description: The event stream.
          content:
            text/event-stream:
              schema: { $ref: '#/components/schemas/ServerEvent' }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getCurrentUser
      summary: Read the caller's profile
      x-roles: [driver, family, agent, claimsHandler]
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      summary: Set the caller's name
      x-roles: [driver, family]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [fullName]
              properties:
                fullName: { $ref: '#/components/schemas/ShortText' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Delete the account and anonymise its incidents and claims
      x-roles: [driver, family]
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /me/entitlement:
    get:
      operationId: getEntitlement
      summary: Read the caller's entitlement
      x-roles: [driver, family]
      responses:
        '200':
          description: The entitlement now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Problem' }

  /me/medical-id:
    get:
      operationId: getOwnMedicalId
      summary: Read the caller's medical ID, which is empty before the first save
      x-roles: [driver, family]
      responses:
        '200': { $ref: '#/components/responses/MedicalId' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putOwnMedicalId
      summary: Replace the caller's medical ID and emergency contacts
      x-roles: [driver, family]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MedicalIdInput' }
      responses:
        '200': { $ref: '#/components/responses/MedicalId' }
        default: { $ref: '#/components/responses/Problem' }

  /me/incidents:
    get:
      operationId: listOwnIncidents
      summary: List the caller's 50 newest incidents
      x-roles: [driver, family]
      responses:
        '200':
          description: The incidents, newest first.
          content:
            application/json:
              schema:
                type: array
                maxItems: 50
                items: { $ref: '#/components/schemas/IncidentSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /plans:
    get:
      operationId: listPlans
      summary: List the plan catalogue
      x-roles: [driver, family]
      responses:
        '200':
          description: The plans.
          content:
            application/json:
              schema:
                type: array
                maxItems: 2
                items: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Problem' }

  /family:
    get:
      operationId: getFamily
      summary: Read the invites that the caller sent and received
      x-roles: [driver, family]
      responses:
        '200':
          description: The invites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Family' }
        default: { $ref: '#/components/responses/Problem' }

  /family/invites:
    post:
      operationId: createInvite
      summary: Invite a phone number to the caller's family plan
      x-roles: [driver, family]
      requestBody: { $ref: '#/components/requestBodies/Phone' }
      responses:
        '201': { $ref: '#/components/responses/FamilyInvite' }
        default: { $ref: '#/components/responses/Problem' }

  /family/invites/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: removeInvite
      summary: Remove an invite or member as the owner, or leave the family as the member
      x-roles: [driver, family]
      responses:
        '204': { description: The invite is removed. }
        default: { $ref: '#/components/responses/Problem' }

  /family/invites/{id}/response:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: respondToInvite
      summary: Accept or decline an invite
      x-roles: [driver, family]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [status]
              properties:
                status: { type: string, enum: [accepted, declined] }
      responses:
        '200': { $ref: '#/components/responses/FamilyInvite' }
        default: { $ref: '#/components/responses/Problem' }

  /trips:
    get:
      operationId: listTrips
      summary: List the caller's trips, newest first, 20 per page
      description: Each route is reduced to at most 40 points. getTrip returns the whole route.
      x-roles: [driver, family]
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripPage' }
        default: { $ref: '#/components/responses/Problem' }

  /trips/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getTrip
      summary: Read one of the caller's trips
      x-roles: [driver, family]
      responses:
        '200': { $ref: '#/components/responses/Trip' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putTrip
      summary: Store an ended trip; idempotent
      x-roles: [driver, family]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripUpload' }
      responses:
        '200': { $ref: '#/components/responses/Trip' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTrip
      summary: Delete a trip and keep its incident
      x-roles: [driver, family]
      responses:
        '204': { description: The trip is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /incidents:
    get:
      operationId: getIncidentQueue
      summary: List the 500 oldest open incidents
      x-roles: [agent]
      responses:
        '200':
          description: The queue, oldest first.
          content:
            application/json:
              schema:
                type: array
                maxItems: 500
                items: { $ref: '#/components/schemas/IncidentSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /incidents/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getIncident
      summary: Read an incident as its user or as an agent
      x-roles: [driver, family, agent]
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putIncident
      summary: Create or update an incident from the phone
      description: Idempotent and independent of order. The response follows a durable commit.
      x-roles: [driver, family]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IncidentUpload' }
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        default: { $ref: '#/components/responses/Problem' }

  /incidents/{id}/address:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: putIncidentAddress
      summary: Set the address or landmark, as the user or the assignee
      x-roles: [driver, family, agent]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [address]
              properties:
                address: { type: string, pattern: '\S', maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        default: { $ref: '#/components/responses/Problem' }

  /incidents/{id}/assignment:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: assignIncident
      summary: Assign the calling agent; 409 if another agent has the incident
      x-roles: [agent]
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: releaseIncident
      summary: Return the incident to the queue
      x-roles: [agent]
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        default: { $ref: '#/components/responses/Problem' }

  /incidents/{id}/takeover:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: takeOverIncident
      summary: Replace the assignee with the calling agent
      x-roles: [agent]
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        default: { $ref: '#/components/responses/Problem' }

  /incidents/{id}/actions:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: applyIncidentAction
      summary: Apply one of the incident's allowedActions, as the assignee
      x-roles: [agent]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IncidentActionInput' }
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        default: { $ref: '#/components/responses/Problem' }

  /incidents/{id}/timeline:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getIncidentTimeline
      summary: List the incident's 200 newest events
      x-roles: [agent]
      responses:
        '200':
          description: The events, newest first.
          content:
            application/json:
              schema:
                type: array
                maxItems: 200
                items: { $ref: '#/components/schemas/IncidentEvent' }
        default: { $ref: '#/components/responses/Problem' }

  /incidents/{id}/medical-id:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getIncidentMedicalId
      summary: Read the medical ID as the assignee of an open incident with an entitlement
      description: >
        Every other caller gets 403. All roles reach the handler, because it logs each refusal.
      x-roles: [driver, family, agent, claimsHandler]
      responses:
        '200': { $ref: '#/components/responses/MedicalId' }
        default: { $ref: '#/components/responses/Problem' }

  /providers:
    get:
      operationId: listProviders
      summary: List the emergency medical service providers
      x-roles: [agent]
      responses:
        '200':
          description: The providers, by name.
          content:
            application/json:
              schema:
                type: array
                maxItems: 1000
                items: { $ref: '#/components/schemas/Provider' }
        default: { $ref: '#/components/responses/Problem' }

  /sms/inbound:
    post:
      operationId: receiveSms
      summary: Open an incident from a fallback SMS; called by the SMS gateway
      security:
        - webhookSecret: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [body]
              properties:
                body: { type: string, maxLength: 1600 }
      responses:
        '204': { description: The incident is stored. }
        default: { $ref: '#/components/responses/Problem' }

  /claims:
    get:
      operationId: listOwnClaims
      summary: List the caller's claims, of which there are at most 100
      x-roles: [driver, family]
      responses:
        '200':
          description: The claims, newest first.
          content:
            application/json:
              schema:
                type: array
                maxItems: 100
                items: { $ref: '#/components/schemas/ClaimSummary' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createClaim
      summary: Create a draft
      x-roles: [driver, family]
      requestBody: { $ref: '#/components/requestBodies/ClaimDraft' }
      responses:
        '201': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Problem' }

  /claims/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getClaim
      summary: Read a claim as its owner or, after submission, as a claims handler
      x-roles: [driver, family, claimsHandler]
      responses:
        '200': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateClaim
      summary: Replace a draft's details
      x-roles: [driver, family]
      requestBody: { $ref: '#/components/requestBodies/ClaimDraft' }
      responses:
        '200': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteClaim
      summary: Delete a draft and its documents
      x-roles: [driver, family]
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /claims/{id}/submission:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: submitClaim
      summary: Submit a draft
      x-roles: [driver, family]
      responses:
        '200': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Problem' }

  /claims/{id}/documents:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: uploadClaimDocument
      summary: Add an image of at most 10 MB (10,485,760 bytes) to a draft, up to 10 per claim
      x-roles: [driver, family]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimDocument' }
        default: { $ref: '#/components/responses/Problem' }

  /claims/{id}/documents/{documentId}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
      - name: documentId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    get:
      operationId: getClaimDocument
      summary: Download a document as the claim's owner or a claims handler
      x-roles: [driver, family, claimsHandler]
      responses:
        '200':
          description: The image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteClaimDocument
      summary: Remove a document from a draft
      x-roles: [driver, family]
      responses:
        '204': { description: The document is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /claims/{id}/status:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: putClaimStatus
      summary: Change the status; 409 if it is no longer expectedStatus
      x-roles: [claimsHandler]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClaimStatusInput' }
      responses:
        '200': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Problem' }

  /claims/{id}/notes:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: addClaimNote
      summary: Add a note that the claimant sees
      x-roles: [claimsHandler]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [note]
              properties:
                note: { $ref: '#/components/schemas/ClaimNote' }
      responses:
        '201': { $ref: '#/components/responses/Claim' }
        default: { $ref: '#/components/responses/Problem' }

  /claims-board/{status}:
    get:
      operationId: getClaimsColumn
      summary: List the claims in one status, nearest lodging deadline first, 20 per page
      x-roles: [claimsHandler]
      parameters:
        - name: status
          in: path
          required: true
          schema: { type: string, enum: [submitted, inReview, lodged, settled, rejected] }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimPage' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
    webhookSecret: { type: apiKey, in: header, name: X-Webhook-Secret }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      allowReserved: true
      schema: { type: string, maxLength: 100 }

  requestBodies:
    Phone:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [phone]
            properties:
              phone: { $ref: '#/components/schemas/PhoneInput' }
    ClaimDraft:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ClaimInput' }

  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    User:
      description: The user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    MedicalId:
      description: The medical ID.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MedicalId' }
    FamilyInvite:
      description: The invite.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/FamilyInvite' }
    Trip:
      description: The trip.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Trip' }
    Incident:
      description: The incident.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Incident' }
    Claim:
      description: The claim.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Claim' }

  schemas:
    Id:
      description: A lower-case UUID.
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
      maxLength: 36
    Timestamp: { type: string, format: date-time, maxLength: 40 }
    ShortText: { type: string, pattern: '\S', maxLength: 100 }
    PhoneInput:
      description: A South African number in any common notation. It is stored in E.164 form.
      type: string
      maxLength: 40

    Problem:
      type: object
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
    ProblemCode:
      type: string
      enum:
        - invalidRequest
        - unauthenticated
        - forbidden
        - notFound
        - payloadTooLarge
        - rateLimited
        - internalError
        - invalidPhone
        - smsUnavailable
        - codeIncorrect
        - codeExpired
        - codeAttemptsExceeded
        - unrecognizedSms
        - assignedToAnotherAgent
        - notAssignee
        - incidentEnded
        - actionNotAllowed
        - entitlementRequired
        - medicalIdAccessDenied
        - invalidIdNumber
        - consentRequired
        - incidentOpen
        - familyPlanRequired
        - familyLimitReached
        - selfInvite
        - duplicateInvite
        - alreadyInFamily
        - inviteNotPending
        - accidentDateInFuture
        - claimDeadlinePassed
        - claimIncomplete
        - claimLimitReached
        - claimNotDraft
        - staleClaimStatus
        - documentLimitReached
        - unsupportedDocumentType

    ServerEvent:
      oneOf:
        - type: object
          description: Sent on connection and then every 5 s.
          required: [type, serverTime]
          properties:
            type: { type: string, enum: [heartbeat] }
            serverTime: { $ref: '#/components/schemas/Timestamp' }
        - type: object
          required: [type, incident]
          properties:
            type: { type: string, enum: [incidentChanged] }
            incident: { $ref: '#/components/schemas/IncidentSummary' }
        - type: object
          required: [type, claimId]
          properties:
            type: { type: string, enum: [claimChanged] }
            claimId: { $ref: '#/components/schemas/Id' }
        - type: object
          description: The profile, entitlement or family changed.
          required: [type]
          properties:
            type: { type: string, enum: [accountChanged] }

    Role: { type: string, enum: [driver, family, agent, claimsHandler] }
    User:
      type: object
      additionalProperties: false
      required: [id, phone, fullName, role, planOwnerId, smsToken, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        phone: { type: string }
        fullName: { type: string, description: Empty until onboarding sets it. }
        role: { $ref: '#/components/schemas/Role' }
        planOwnerId: { type: string, nullable: true }
        smsToken: { type: string, description: Identifies the account in a fallback SMS. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    PushDevice:
      type: object
      additionalProperties: false
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, minLength: 1, maxLength: 4096 }

    PlanId: { type: string, enum: [individual, family] }
    Benefit: { type: string, enum: [emergencyAssistance, medicalId, claims, familyCover] }
    Plan:
      type: object
      required: [id, monthlyPriceCents, benefits]
      properties:
        id: { $ref: '#/components/schemas/PlanId' }
        monthlyPriceCents: { type: integer }
        benefits: { type: array, items: { $ref: '#/components/schemas/Benefit' } }
    Entitlement:
      type: object
      required: [planId, active, expiresAt, benefits, isFamilyMember, inactiveReason]
      properties:
        planId: { type: string, nullable: true, enum: [individual, family, null] }
        active: { type: boolean }
        expiresAt: { type: string, format: date-time, nullable: true }
        benefits: { type: array, items: { $ref: '#/components/schemas/Benefit' } }
        isFamilyMember: { type: boolean, description: The plan belongs to another user. }
        inactiveReason:
          type: string
          nullable: true
          enum: [noPlan, planLapsed, familyPlanEnded, removedFromFamily, null]

    FamilyInvite:
      type: object
      additionalProperties: false
      required: [id, ownerId, ownerName, phone, memberName, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        ownerName: { type: string }
        phone: { type: string }
        memberName: { type: string, nullable: true, description: Null unless accepted. }
        status: { type: string, enum: [pending, accepted, declined, removed] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Family:
      type: object
      required: [memberLimit, sentInvites, receivedInvites]
      properties:
        memberLimit: { type: integer }
        sentInvites: { type: array, items: { $ref: '#/components/schemas/FamilyInvite' } }
        receivedInvites: { type: array, items: { $ref: '#/components/schemas/FamilyInvite' } }

    BloodType:
      type: string
      nullable: true
      enum: [A+, A-, B+, B-, AB+, AB-, O+, O-, null]
    MedicalList:
      type: array
      maxItems: 30
      items: { $ref: '#/components/schemas/ShortText' }
    EmergencyContact:
      type: object
      additionalProperties: false
      required: [name, phone, relation]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        relation: { type: string, maxLength: 50 }
    EmergencyContacts:
      description: In calling order.
      type: array
      maxItems: 3
      items: { $ref: '#/components/schemas/EmergencyContact' }
    MedicalIdInput:
      description: An omitted field is stored as empty.
      type: object
      additionalProperties: false
      properties:
        hasConsented: { type: boolean, description: Must be true on the first save. }
        idNumber: { type: string, nullable: true, maxLength: 30 }
        bloodType: { $ref: '#/components/schemas/BloodType' }
        allergies: { $ref: '#/components/schemas/MedicalList' }
        conditions: { $ref: '#/components/schemas/MedicalList' }
        medications: { $ref: '#/components/schemas/MedicalList' }
        medicalAidName: { type: string, nullable: true, maxLength: 100 }
        medicalAidNumber: { type: string, nullable: true, maxLength: 50 }
        notes: { type: string, maxLength: 500 }
        contacts: { $ref: '#/components/schemas/EmergencyContacts' }
    MedicalId:
      type: object
      additionalProperties: false
      required:
        - fullName
        - idNumber
        - bloodType
        - allergies
        - conditions
        - medications
        - medicalAidName
        - medicalAidNumber
        - notes
        - contacts
        - updatedAt
      properties:
        fullName: { type: string }
        idNumber: { type: string, nullable: true }
        bloodType: { $ref: '#/components/schemas/BloodType' }
        allergies: { $ref: '#/components/schemas/MedicalList' }
        conditions: { $ref: '#/components/schemas/MedicalList' }
        medications: { $ref: '#/components/schemas/MedicalList' }
        medicalAidName: { type: string, nullable: true }
        medicalAidNumber: { type: string, nullable: true }
        notes: { type: string }
        contacts: { $ref: '#/components/schemas/EmergencyContacts' }
        updatedAt: { type: string, nullable: true, description: Null before the first save. }

    Coordinates:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
    Route:
      type: array
      maxItems: 500
      items: { $ref: '#/components/schemas/Coordinates' }
    TripUpload:
      type: object
      additionalProperties: false
      required: [startedAt, endedAt, distanceKm, maxSpeedKmh, route, incidentId]
      properties:
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { $ref: '#/components/schemas/Timestamp' }
        distanceKm: { type: number, minimum: 0, maximum: 100000 }
        maxSpeedKmh: { type: number, minimum: 0, maximum: 1000 }
        route: { $ref: '#/components/schemas/Route' }
        incidentId:
          description: The incident may arrive before or after its trip.
          type: string
          format: uuid
          maxLength: 36
          nullable: true
    Trip:
      type: object
      additionalProperties: false
      required: [id, startedAt, endedAt, distanceKm, maxSpeedKmh, route, incidentId, crash]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { $ref: '#/components/schemas/Timestamp' }
        distanceKm: { type: number }
        maxSpeedKmh: { type: number }
        route: { $ref: '#/components/schemas/Route' }
        incidentId: { type: string, nullable: true }
        crash:
          description: From the incident with incidentId, once it has arrived.
          type: object
          nullable: true
          required: [occurredAt, status, lat, lng]
          properties:
            occurredAt: { $ref: '#/components/schemas/Timestamp' }
            status: { $ref: '#/components/schemas/IncidentStatus' }
            lat: { type: number, nullable: true }
            lng: { type: number, nullable: true }
    TripPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Trip' } }
        nextCursor: { type: string, nullable: true }

    IncidentType: { type: string, enum: [crash, button] }
    IncidentStatus:
      type: string
      enum: [pending, open, calling, confirmed, noAnswer, falseAlarm, dispatched, closed]
    UserResponse: { type: string, nullable: true, enum: [ok, help, null] }
    ImpactRule: { type: string, nullable: true, enum: [speedDrop, deltaV, null] }
    IncidentUpload:
      description: Unknown fields are ignored, so that a newer app's incident is never refused.
      type: object
      required: [type, occurredAt, countdownRemainingMs]
      properties:
        type: { $ref: '#/components/schemas/IncidentType' }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        countdownRemainingMs: { type: number, description: Clamped to 0-30000. }
        sentAt:
          description: The phone's clock at sending. The server corrects the other times by it.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
        userResponse: { $ref: '#/components/schemas/UserResponse' }
        lat: { type: number, nullable: true, minimum: -90, maximum: 90 }
        lng: { type: number, nullable: true, minimum: -180, maximum: 180 }
        accuracyM: { type: number, nullable: true, minimum: 0 }
        locatedAt: { type: string, format: date-time, maxLength: 40, nullable: true }
        headingDeg: { type: number, nullable: true, minimum: 0, maximum: 360 }
        speedBeforeKmh: { type: number, nullable: true, minimum: 0 }
        peakG: { type: number, nullable: true, minimum: 0 }
        impactRule: { $ref: '#/components/schemas/ImpactRule' }
    IncidentSummary:
      type: object
      required:
        - id
        - userId
        - userName
        - userPhone
        - type
        - status
        - outcome
        - userResponse
        - receivedBySms
        - planId
        - lat
        - lng
        - accuracyM
        - locatedAt
        - headingDeg
        - address
        - speedBeforeKmh
        - peakG
        - impactRule
        - agentId
        - agentName
        - callStatus
        - unansweredCallCount
        - providerName
        - occurredAt
        - createdAt
        - countdownEndsAt
        - openedAt
        - closedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { type: string, nullable: true, description: Null after account deletion. }
        userName: { type: string, nullable: true }
        userPhone: { type: string, nullable: true }
        type: { $ref: '#/components/schemas/IncidentType' }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        outcome: { type: string, nullable: true, enum: [confirmed, noAnswer, falseAlarm, null] }
        userResponse: { $ref: '#/components/schemas/UserResponse' }
        receivedBySms: { type: boolean }
        planId:
          description: The plan that was active at occurrence or arrival; null is guidance only.
          type: string
          nullable: true
          enum: [individual, family, null]
        lat: { type: number, nullable: true }
        lng: { type: number, nullable: true }
        accuracyM: { type: number, nullable: true }
        locatedAt: { type: string, format: date-time, nullable: true }
        headingDeg: { type: number, nullable: true }
        address: { type: string, nullable: true }
        speedBeforeKmh: { type: number, nullable: true }
        peakG: { type: number, nullable: true }
        impactRule: { $ref: '#/components/schemas/ImpactRule' }
        agentId: { type: string, nullable: true }
        agentName: { type: string, nullable: true }
        callStatus:
          description: The state of the latest call attempt.
          type: string
          enum: [none, ringing, answered, unanswered]
        unansweredCallCount: { type: integer }
        providerName: { type: string, nullable: true }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        countdownEndsAt: { $ref: '#/components/schemas/Timestamp' }
        openedAt: { type: string, nullable: true, description: When it entered the queue. }
        closedAt: { type: string, nullable: true, description: Set by closed and falseAlarm. }
    Incident:
      allOf:
        - $ref: '#/components/schemas/IncidentSummary'
        - type: object
          required: [dispatchNotes, allowedActions, blockedActions]
          properties:
            dispatchNotes: { type: string, nullable: true, description: For agents only. }
            allowedActions: { type: array, items: { $ref: '#/components/schemas/IncidentAction' } }
            blockedActions:
              type: array
              items:
                type: object
                required: [action, reason]
                properties:
                  action: { $ref: '#/components/schemas/IncidentAction' }
                  reason: { $ref: '#/components/schemas/BlockReason' }
    IncidentAction:
      type: string
      enum:
        - call
        - markAnswered
        - markConfirmed
        - markNoAnswer
        - markFalseAlarm
        - dispatch
        - close
        - closeWithoutDispatch
    BlockReason:
      type: string
      enum:
        - notAssignee
        - incidentEnded
        - callRequired
        - answeredCallRequired
        - callAlreadyAnswered
        - alreadyConfirmed
        - outcomeRequired
        - entitlementRequired
        - locationRequired
        - dispatchRequired
        - alreadyDispatched
    IncidentActionInput:
      type: object
      additionalProperties: false
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/IncidentAction' }
        providerId:
          description: Required by dispatch.
          allOf: [{ $ref: '#/components/schemas/Id' }]
        notes:
          description: The notes of a dispatch, or the reason that closeWithoutDispatch requires.
          type: string
          maxLength: 1000
    IncidentEvent:
      type: object
      additionalProperties: false
      required: [id, type, actorName, detail, createdAt]
      properties:
        id: { type: integer }
        type:
          anyOf:
            - $ref: '#/components/schemas/IncidentAction'
            - type: string
              enum:
                - opened
                - smsReceived
                - userRespondedOk
                - userRequestedHelp
                - addressChanged
                - assigned
                - released
                - takenOver
        actorName: { type: string, nullable: true, description: Null unless an agent acted. }
        detail:
          description: The provider, the reason for closing, or the previous assignee's name.
          type: string
          nullable: true
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Provider:
      type: object
      required: [id, name, phone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        phone: { type: string }

    ClaimStatus: { type: string, enum: [draft, submitted, inReview, lodged, settled, rejected] }
    ClaimAction:
      type: string
      enum: [edit, delete, submit, startReview, lodge, settle, reject, addNote]
    ClaimNote: { type: string, pattern: '\S', maxLength: 1000 }
    ClaimInput:
      type: object
      additionalProperties: false
      required: [accidentDate, place, injuries]
      properties:
        incidentId: { type: string, format: uuid, maxLength: 36, nullable: true }
        accidentDate: { type: string, format: date, maxLength: 10 }
        place: { type: string, maxLength: 200 }
        injuries: { type: string, maxLength: 2000 }
    ClaimStatusInput:
      type: object
      additionalProperties: false
      required: [status, expectedStatus]
      properties:
        status: { $ref: '#/components/schemas/ClaimStatus' }
        expectedStatus: { $ref: '#/components/schemas/ClaimStatus' }
        note:
          description: Required by rejected.
          allOf: [{ $ref: '#/components/schemas/ClaimNote' }]
    ClaimDocument:
      type: object
      required: [id, url, contentType, sizeBytes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        url: { type: string, description: Relative to the API address. }
        contentType: { type: string }
        sizeBytes: { type: integer }
    ClaimEvent:
      description: A status change, a note, or both.
      type: object
      required: [id, status, note, createdAt]
      properties:
        id: { type: integer }
        status:
          type: string
          nullable: true
          enum: [draft, submitted, inReview, lodged, settled, rejected, null]
        note: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ClaimSummary:
      type: object
      required:
        [id, userId, userName, incidentId, accidentDate, deadlineDate, place, status, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { type: string, nullable: true, description: Null after account deletion. }
        userName: { type: string, nullable: true }
        incidentId: { type: string, nullable: true }
        accidentDate: { type: string, format: date }
        deadlineDate: { type: string, format: date, description: The last day for submission. }
        place: { type: string }
        status: { $ref: '#/components/schemas/ClaimStatus' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    Claim:
      allOf:
        - $ref: '#/components/schemas/ClaimSummary'
        - type: object
          required: [userPhone, injuries, crash, documents, timeline, allowedActions]
          properties:
            userPhone: { type: string, nullable: true }
            injuries: { type: string }
            crash:
              type: object
              nullable: true
              required: [occurredAt, lat, lng, speedBeforeKmh, peakG, providerName]
              properties:
                occurredAt: { $ref: '#/components/schemas/Timestamp' }
                lat: { type: number, nullable: true }
                lng: { type: number, nullable: true }
                speedBeforeKmh: { type: number, nullable: true }
                peakG: { type: number, nullable: true }
                providerName: { type: string, nullable: true }
            documents:
              type: array
              maxItems: 10
              items: { $ref: '#/components/schemas/ClaimDocument' }
            timeline: { type: array, items: { $ref: '#/components/schemas/ClaimEvent' } }
            allowedActions: { type: array, items: { $ref: '#/components/schemas/ClaimAction' } }
    ClaimPage:
      type: object
      required: [items, totalCount, nextCursor]
      properties:
        items: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/ClaimSummary' } }
        totalCount: { type: integer }
        nextCursor: { type: string, nullable: true }
