openapi: 3.1.0
info:
  title: Vouchline platform contract
  version: 1.0.0
  description: Both directions of the integration. platform-contract.md explains delivery, ordering and each refusal.
servers:
  - url: '{platformBaseUrl}'
    variables:
      platformBaseUrl: { default: 'http://127.0.0.1:8090' }
security:
  - apiToken: []
tags:
  - { name: Vouchline, description: Implemented by Vouchline and called by the platform. }
  - { name: Platform, description: Implemented by the platform and called by Vouchline. }

paths:
  /receivePlatformEvent:
    servers:
      - url: '{functionsBaseUrl}'
        variables:
          functionsBaseUrl: { default: 'http://127.0.0.1:5001/demo-vouchline/us-central1' }
    post:
      tags: [Vouchline]
      operationId: receivePlatformEvent
      summary: Apply one platform event
      description: A repeat of a webhook-id gets the first 200, 404 or 409 reply. Unknown fields are ignored.
      security:
        - webhookSignature: []
      parameters:
        - $ref: '#/components/parameters/WebhookId'
        - $ref: '#/components/parameters/WebhookTimestamp'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlatformEvent' }
      responses:
        '200':
          description: Applied, or superseded by a newer event. Ignore fields that are not listed.
          content:
            application/json:
              schema:
                type: object
                properties:
                  requestId: { type: string, description: 'For code.redeemed.' }
                  transactionId: { type: string, description: 'For bond.penalized.' }
                  amount:
                    {
                      type: integer,
                      description: 'For bond.penalized and bond.release_approved: the amount taken or released.',
                    }
                  status:
                    {
                      enum: [succeeded, failed],
                      description: 'For payment.completed: the stored status.',
                    }
        '400':
          description: A field is invalid.
          content:
            application/json:
              schema:
                type: object
                required: [field, reason]
                properties:
                  field: { type: string, examples: [data.amount] }
                  reason: { type: string, examples: [amount_not_integer] }
        '401':
          $ref: '#/components/responses/Error'
          description: 'signature_invalid: the signature is missing, wrong or more than 5 minutes from the current time.'
        '404':
          $ref: '#/components/responses/Error'
          description: 'not_found: the code, request, applicant, manager or payment is unknown.'
        '405':
          $ref: '#/components/responses/Error'
          description: 'method_not_allowed: the method is not POST.'
        '409':
          description: A rule refuses the event.
          content:
            application/json:
              schema:
                type: object
                required: [reason]
                properties:
                  reason: { $ref: '#/components/schemas/ConflictReason' }
        '413':
          $ref: '#/components/responses/Error'
          description: 'body_too_large: the body exceeds 65,536 bytes.'
        5XX: { description: The outcome is unknown. Retry with the same webhook-id. }

  /checkouts:
    post:
      tags: [Platform]
      operationId: createCheckout
      summary: Open a checkout for a bond payment
      description: Idempotent on transactionId. The result follows as payment.completed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/PaymentRequest'
                - type: object
                  required: [returnUrl]
                  properties:
                    returnUrl: { type: string, examples: ['vouchline://checkout'] }
      responses:
        '200':
          description: The checkout is open.
          content:
            application/json:
              schema:
                type: object
                required: [checkoutUrl, providerRef]
                properties:
                  checkoutUrl: { type: string, format: uri }
                  providerRef: { type: string, maxLength: 200 }
        '422':
          $ref: '#/components/responses/Error'
          description: A final refusal, with a PaymentFailureReason; no money has moved or will move.

  /payouts:
    post:
      tags: [Platform]
      operationId: createPayout
      summary: Pay a withdrawal
      description: Idempotent on transactionId. The result follows as payment.completed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/PaymentRequest'
                - type: object
                  required: [payoutToken]
                  properties:
                    payoutToken: { type: string }
      responses:
        '200':
          description: The payout is accepted.
          content:
            application/json:
              schema:
                type: object
                required: [providerRef]
                properties:
                  providerRef: { type: string, maxLength: 200 }
        '400': { description: The request is invalid and was not recorded. }
        '422':
          $ref: '#/components/responses/Error'
          description: A final refusal, with a PaymentFailureReason; no money has moved or will move.

  /payments/{transactionId}:
    get:
      tags: [Platform]
      operationId: getPayment
      summary: Read the state of a checkout or payout
      parameters:
        - {
            name: transactionId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '200':
          description: The current state.
          content:
            application/json:
              schema:
                type: object
                required: [status, amount]
                properties:
                  status: { enum: [pending, succeeded, failed] }
                  amount: { $ref: '#/components/schemas/Amount' }
                  providerRef: { type: [string, 'null'], maxLength: 200 }
                  reason: { $ref: '#/components/schemas/PaymentFailureReason' }
        '404': { description: The platform never received this transactionId. }

  /payout-accounts:
    post:
      tags: [Platform]
      operationId: resolvePayoutAccount
      summary: Exchange an account number for a token and the holder's name
      description: Must be safe to repeat.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [managerId, providerCode, accountNumber]
              properties:
                managerId: { $ref: '#/components/schemas/Id' }
                providerCode: { type: string, description: A code from payoutProviders. }
                accountNumber:
                  {
                    type: string,
                    description: Without separators. A mobile money phone number is in E.164.,
                  }
      responses:
        '200':
          description: The account exists.
          content:
            application/json:
              schema:
                type: object
                required: [payoutToken, holderName]
                properties:
                  payoutToken: { type: string }
                  holderName: { type: string }
        '422':
          $ref: '#/components/responses/Error'
          description: account_not_found

  /sms:
    post:
      tags: [Platform]
      operationId: sendSms
      summary: Send a sign-in code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [to, text]
              properties:
                to: { type: string, description: E.164., examples: ['+2348030000142'] }
                text: { type: string }
      responses:
        '200':
          description: Accepted. The body must be JSON, such as {}.
          content:
            application/json:
              schema: { type: object }

  /files/{path}:
    get:
      tags: [Platform]
      operationId: getFile
      summary: Read an ID, selfie or proof image
      parameters:
        - {
            name: path,
            in: path,
            required: true,
            description: May have several segments.,
            schema: { type: string },
          }
      responses:
        '200':
          description: The image itself, not a redirect.
          content:
            image/*: {}
        '404': { description: There is no such file. }

  /events:
    post:
      tags: [Platform]
      operationId: receiveVouchlineEvent
      summary: Receive one Vouchline event
      description: Delivered at least once and in any order. Deduplicate on webhook-id.
      security:
        - { apiToken: [], webhookSignature: [] }
      parameters:
        - $ref: '#/components/parameters/WebhookId'
        - $ref: '#/components/parameters/WebhookTimestamp'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VouchlineEvent' }
      responses:
        2XX: { description: 'Stored, or already stored.' }
        default: { description: Vouchline retries. }

components:
  securitySchemes:
    apiToken: { type: http, scheme: bearer, description: PLATFORM_API_TOKEN }
    webhookSignature:
      type: apiKey
      in: header
      name: webhook-signature
      description: A Standard Webhooks v1 signature made with PLATFORM_WEBHOOK_SECRET.

  parameters:
    WebhookId:
      {
        name: webhook-id,
        in: header,
        required: true,
        description: The event id; the same on every retry.,
        schema: { type: string },
      }
    WebhookTimestamp:
      {
        name: webhook-timestamp,
        in: header,
        required: true,
        description: Unix seconds at this attempt.,
        schema: { type: integer },
      }

  responses:
    Error:
      description: The request is refused.
      content:
        application/json:
          schema:
            type: object
            required: [reason]
            properties:
              reason: { type: string }

  schemas:
    Id: { type: string, pattern: '^[A-Za-z0-9][\w.:@-]{0,127}$' }
    Amount:
      {
        type: integer,
        minimum: 1,
        maximum: 100000000000,
        description: Minor units of the manager's currency.,
      }
    Currency: { type: string, pattern: '^[A-Z]{3}$', description: ISO 4217. }
    Time: { type: string, format: date-time, description: From the year 2000 to 7 days ahead. }
    Score:
      { type: [integer, 'null'], minimum: 0, maximum: 100, description: Null under 5 closed tasks. }
    FileUrl:
      { type: string, maxLength: 2048, description: 'PLATFORM_BASE_URL followed by /files/…' }
    PaymentFailureReason:
      type: [string, 'null']
      maxLength: 300
      description: payment_declined, checkout_expired, or a sentence for the manager.
      examples: [payment_declined, checkout_expired]
    PaymentRequest:
      type: object
      required: [transactionId, managerId, amount, currency]
      properties:
        transactionId: { $ref: '#/components/schemas/Id' }
        managerId: { $ref: '#/components/schemas/Id' }
        amount: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
    ConflictReason:
      enum:
        - code_exhausted
        - code_expired
        - code_revoked
        - cluster_closed
        - applicant_already_member
        - applicant_request_pending
        - applicant_removed_from_cluster
        - request_already_decided
        - request_expired
        - member_not_active
        - task_applicant_changed
        - applicant_not_member
        - member_removed
        - bond_not_funded
        - bond_release_not_requested
        - members_active
        - tasks_live
        - earnings_pending
        - amount_mismatch

    PlatformEvent:
      type: object
      required: [type, timestamp, data]
      properties:
        timestamp:
          {
            $ref: '#/components/schemas/Time',
            description: When the change happened; the same on every retry.,
          }
      oneOf:
        - properties:
            type: { const: config.updated }
            data: { $ref: '#/components/schemas/ConfigUpdated' }
        - properties:
            type: { const: code.redeemed }
            data: { $ref: '#/components/schemas/CodeRedeemed' }
        - properties:
            type: { const: kyc.completed }
            data: { $ref: '#/components/schemas/KycCompleted' }
        - properties:
            type: { const: task.updated }
            data: { $ref: '#/components/schemas/TaskUpdated' }
        - properties:
            type: { const: member.limit_changed }
            data: { $ref: '#/components/schemas/MemberLimitChanged' }
        - properties:
            type: { const: bond.penalized }
            data: { $ref: '#/components/schemas/BondPenalized' }
        - properties:
            type: { const: bond.release_approved }
            data: { $ref: '#/components/schemas/BondReleaseApproved' }
        - properties:
            type: { const: payment.completed }
            data: { $ref: '#/components/schemas/PaymentCompleted' }

    ConfigUpdated:
      type: object
      description: Any subset. No manager can sign up until currency, timeZone and both minimums are set.
      properties:
        currency:
          {
            $ref: '#/components/schemas/Currency',
            description: A new currency needs both minimums in the same event.,
          }
        timeZone: { type: string, description: An IANA name. }
        defaultCountry:
          { type: string, description: 'ISO 3166-1 alpha-2, for national phone numbers.' }
        minimumBond: { $ref: '#/components/schemas/Amount' }
        minimumPayout: { $ref: '#/components/schemas/Amount' }
        capacityPerUnit:
          {
            type: integer,
            minimum: 1,
            maximum: 10000,
            description: Capacity per 100 of bond. Initially 300.,
          }
        memberLimitRate:
          {
            type: number,
            exclusiveMinimum: 0,
            maximum: 1,
            description: At most 6 decimals. Initially 0.2.,
          }
        shareRate:
          { type: number, minimum: 0, maximum: 1, description: At most 6 decimals. Initially 0.05. }
        payoutProviders:
          type: array
          maxItems: 200
          items:
            type: object
            required: [code, name, type]
            properties:
              code: { $ref: '#/components/schemas/Id' }
              name: { type: string, minLength: 1, maxLength: 80 }
              type: { enum: [bank, mobile_money] }
      examples:
        - currency: NGN
          timeZone: Africa/Lagos
          defaultCountry: NG
          minimumBond: 5000000
          minimumPayout: 100000
          payoutProviders: [{ code: harbour-bank, name: Harbour Bank, type: bank }]

    CodeRedeemed:
      type: object
      required: [code, applicantId, legalName, idType, idNumber, dob, idImageUrl, selfieUrl]
      properties:
        code: { type: string, description: 'As typed; case, spaces and hyphens are ignored.' }
        applicantId:
          { $ref: '#/components/schemas/Id', description: The platform's id of the worker. }
        legalName: { type: string, minLength: 1, maxLength: 120 }
        idType: { enum: [national_id, passport, driver_licence] }
        idNumber:
          {
            type: string,
            description: 4 to 64 letters and digits; separators are ignored. Stored masked.,
          }
        dob: { type: string, format: date }
        idImageUrl: { $ref: '#/components/schemas/FileUrl' }
        selfieUrl: { $ref: '#/components/schemas/FileUrl' }
        phone:
          { type: [string, 'null'], description: 'International, or national in defaultCountry.' }
      examples:
        - code: K7MP-2QXD
          applicantId: worker-5821
          legalName: Tunde Bakare
          idType: national_id
          idNumber: '70123454821'
          dob: '1994-06-12'
          idImageUrl: https://platform.example/files/kyc/5821/id.jpg
          selfieUrl: https://platform.example/files/kyc/5821/selfie.jpg
          phone: '+2348030000177'

    KycCompleted:
      type: object
      required: [requestId, result]
      properties:
        requestId:
          { $ref: '#/components/schemas/Id', description: From the reply to code.redeemed. }
        result: { enum: [pending, verified, failed] }
      examples:
        - { requestId: nbvoY47U4gGYfaFfkQUb, result: verified }

    TaskUpdated:
      type: object
      description: The whole task, on every change.
      required: [taskId, version, applicantId, title, value, status, assignedAt, updatedAt]
      properties:
        taskId: { $ref: '#/components/schemas/Id' }
        version: { type: integer, minimum: 0, description: Rises with every change of the task. }
        applicantId: { $ref: '#/components/schemas/Id' }
        title: { type: string, minLength: 1, maxLength: 200 }
        value: { $ref: '#/components/schemas/Amount' }
        status: { enum: [assigned, in_progress, proof_submitted, verified, rejected, cancelled] }
        assignedAt: { $ref: '#/components/schemas/Time' }
        updatedAt: { $ref: '#/components/schemas/Time' }
        proofUrls:
          { type: [array, 'null'], maxItems: 20, items: { $ref: '#/components/schemas/FileUrl' } }
        rating: { type: [integer, 'null'], minimum: 1, maximum: 5 }
        reason:
          {
            type: [string, 'null'],
            maxLength: 1000,
            description: Shown to the manager for a rejection or cancellation.,
          }
        cancelledBy:
          {
            enum: [member, customer, platform, null],
            description: Only member lowers the completion rate.,
          }
      examples:
        - taskId: task-90412
          version: 4
          applicantId: worker-5821
          title: Parcel to Yaba
          value: 1000000
          status: verified
          assignedAt: '2026-06-30T09:05:00Z'
          updatedAt: '2026-06-30T09:48:00Z'
          proofUrls: [https://platform.example/files/proof/90412.jpg]
          rating: 5

    MemberLimitChanged:
      type: object
      required: [applicantId, operatingLimit]
      properties:
        applicantId: { $ref: '#/components/schemas/Id' }
        operatingLimit: { $ref: '#/components/schemas/Amount' }
      examples:
        - { applicantId: worker-5821, operatingLimit: 2500000 }

    BondPenalized:
      type: object
      required: [managerId, amount, reason]
      properties:
        managerId: { $ref: '#/components/schemas/Id' }
        amount: { $ref: '#/components/schemas/Amount', description: Capped at the bond. }
        reason: { type: string, minLength: 1, maxLength: 300, description: Shown to the manager. }
        applicantId:
          description: The member at fault.
          oneOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
      examples:
        - {
            managerId: Qx81manager,
            amount: 2000000,
            reason: Parcel lost in transit,
            applicantId: worker-5821,
          }

    BondReleaseApproved:
      type: object
      required: [managerId]
      properties:
        managerId: { $ref: '#/components/schemas/Id' }
      examples:
        - { managerId: Qx81manager }

    PaymentCompleted:
      type: object
      required: [transactionId, status, amount]
      properties:
        transactionId: { $ref: '#/components/schemas/Id' }
        status: { enum: [succeeded, failed] }
        amount:
          {
            $ref: '#/components/schemas/Amount',
            description: 'The requested amount; positive for a payout too.',
          }
        providerRef: { type: [string, 'null'], maxLength: 200 }
        reason: { $ref: '#/components/schemas/PaymentFailureReason' }
      examples:
        - {
            transactionId: V4Na21QUjYQImlld0GKN,
            status: succeeded,
            amount: 5000000,
            providerRef: pay_7f3a,
          }

    VouchlineEvent:
      type: object
      required: [type, timestamp, data]
      properties:
        timestamp: { $ref: '#/components/schemas/Time' }
      oneOf:
        - properties:
            type: { const: request.decided }
            data: { $ref: '#/components/schemas/RequestDecided' }
        - properties:
            type: { const: member.updated }
            data: { $ref: '#/components/schemas/MemberUpdated' }
        - properties:
            type: { const: cluster.updated }
            data: { $ref: '#/components/schemas/ClusterUpdated' }
        - properties:
            type: { const: bond.release_requested }
            data: { $ref: '#/components/schemas/BondReleaseRequested' }
        - properties:
            type: { const: manager.deleted }
            data: { $ref: '#/components/schemas/ManagerDeleted' }

    RequestDecided:
      type: object
      required: [managerId, requestId, applicantId, status, reason]
      properties:
        managerId: { $ref: '#/components/schemas/Id' }
        requestId: { $ref: '#/components/schemas/Id' }
        applicantId: { $ref: '#/components/schemas/Id' }
        status: { enum: [approved, declined, expired] }
        reason: { type: [string, 'null'], description: The manager's words for a decline. }
      examples:
        - {
            managerId: Qx81manager,
            requestId: nbvoY47U4gGYfaFfkQUb,
            applicantId: worker-5821,
            status: approved,
            reason: null,
          }

    MemberUpdated:
      type: object
      description: The whole membership. Keep the highest version of each memberId.
      required:
        [
          managerId,
          memberId,
          applicantId,
          role,
          status,
          isVouched,
          canReceiveTasks,
          operatingLimit,
          version,
        ]
      properties:
        managerId: { $ref: '#/components/schemas/Id' }
        memberId: { $ref: '#/components/schemas/Id' }
        applicantId: { $ref: '#/components/schemas/Id' }
        role: { enum: [agent, rider] }
        status: { enum: [active, suspended, removed] }
        isVouched: { type: boolean }
        canReceiveTasks: { type: boolean }
        operatingLimit:
          {
            $ref: '#/components/schemas/Amount',
            description: The limit on the total value of the member's live tasks.,
          }
        version: { type: integer, minimum: 1 }
      examples:
        - managerId: Qx81manager
          memberId: so1cL3Cq8mi7JbdFhd1X
          applicantId: worker-5821
          role: rider
          status: active
          isVouched: true
          canReceiveTasks: true
          operatingLimit: 1000000
          version: 1

    ClusterUpdated:
      type: object
      description: Keep the highest version of each managerId and of each memberId.
      required: [managerId, reliabilityScore, members, version]
      properties:
        managerId: { $ref: '#/components/schemas/Id' }
        reliabilityScore:
          { $ref: '#/components/schemas/Score', description: Over the last 30 days. }
        members:
          type: array
          maxItems: 250
          description: >-
            Active and suspended members, with a lifetime score. A larger cluster is split over
            several events with the same version.
          items:
            type: object
            required: [memberId, applicantId, reliabilityScore]
            properties:
              memberId: { $ref: '#/components/schemas/Id' }
              applicantId: { $ref: '#/components/schemas/Id' }
              reliabilityScore: { $ref: '#/components/schemas/Score' }
        version: { type: integer, minimum: 1 }
      examples:
        - managerId: Qx81manager
          reliabilityScore: 91
          members:
            [{ memberId: so1cL3Cq8mi7JbdFhd1X, applicantId: worker-5821, reliabilityScore: null }]
          version: 12

    BondReleaseRequested:
      type: object
      required: [managerId, amount, currency]
      properties:
        managerId: { $ref: '#/components/schemas/Id' }
        amount: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
      examples:
        - { managerId: Qx81manager, amount: 5000000, currency: NGN }

    ManagerDeleted:
      type: object
      required: [managerId]
      properties:
        managerId: { $ref: '#/components/schemas/Id' }
      examples:
        - { managerId: Qx81manager }
