openapi: 3.0.3
info:
  title: Mainstay hub, local interface
  version: 1.0.0
  description: |
    HTTP on port 8470 of the home network. Traffic is authenticated, not encrypted.

    A signature is the HMAC-SHA256, in lowercase hexadecimal, of fields joined by a line feed. Its
    key is the member's `signingKey`, decoded from hexadecimal. An absent body is the empty string.

    | Header | Value |
    | --- | --- |
    | `X-Mainstay-Member` | `memberId` |
    | `X-Mainstay-Timestamp` | Unix milliseconds on the hub's clock |
    | `X-Mainstay-Signature` on the request | over method, path, timestamp, body |
    | `X-Mainstay-Signature` on the response | over the request's signature, status code, body |

    An unknown member or a wrong signature gets an unsigned 401 `signature_invalid`. A timestamp
    more than 30 s off gets a signed 401 `timestamp_out_of_range` with `details.hubTime`. Every
    other response to a signed request is signed.
security:
  - signature: []
paths:
  /info:
    get:
      operationId: getInfo
      summary: Identify the hub
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HubInfo' }
  /state:
    get:
      operationId: getState
      summary: Get the current state; its `ts` is the hub's time
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema:
                { $ref: './openapi.yaml#/components/schemas/ReportedState' }
        default: { $ref: '#/components/responses/OtherError' }
  /commands:
    post:
      operationId: createCommand
      summary: Run a command
      description: >-
        A repeated `id` returns the first result and runs nothing. Invalid arguments are 400 and an
        owner's command from a member is 403. Any other refusal is a `failed` command.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              { $ref: './openapi.yaml#/components/schemas/CommandRequest' }
      responses:
        '202':
          description: Accepted.
          content:
            application/json:
              schema: { $ref: './openapi.yaml#/components/schemas/Command' }
        default: { $ref: '#/components/responses/OtherError' }
  /commands/{commandId}:
    get:
      operationId: getCommand
      summary: Get the result of a command
      parameters:
        - name: commandId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: './openapi.yaml#/components/schemas/Command' }
        default: { $ref: '#/components/responses/OtherError' }
components:
  securitySchemes:
    signature: { type: apiKey, in: header, name: X-Mainstay-Signature }
  responses:
    OtherError:
      description: An error.
      content:
        application/json:
          schema: { $ref: './openapi.yaml#/components/schemas/Error' }
  schemas:
    HubInfo:
      type: object
      required: [hubId, serial, claimed, firmware, hubTime]
      properties:
        hubId: { type: string, format: uuid }
        serial: { type: string }
        claimed: { type: boolean }
        firmware: { type: string }
        hubTime: { type: string, format: date-time }
