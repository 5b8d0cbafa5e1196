version: '2'
sql:
  - engine: postgresql
    schema: internal/db/migrations
    queries: internal/db/queries
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        query_parameter_limit: 2
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_batch_file_name: batch.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type:
              { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { column: users.units, go_type: mainstay/internal/api.Units }
          - {
              column: push_tokens.platform,
              go_type: mainstay/internal/api.Platform,
            }
          - { column: memberships.role, go_type: mainstay/internal/api.Role }
          - { column: '*.event_type', go_type: mainstay/internal/api.EventType }
          - column: events.device_type
            go_type:
              { import: mainstay/internal/api, type: DeviceType, pointer: true }
          - {
              column: events.payload,
              go_type: mainstay/internal/api.EventPayload,
            }
          - { column: alerts.state, go_type: mainstay/internal/api.AlertState }
          - {
              column: alerts.progress,
              go_type: mainstay/internal/alerting.Progress,
            }
          - {
              column: commands.kind,
              go_type: mainstay/internal/api.CommandKind,
            }
          - {
              column: commands.args,
              go_type: mainstay/internal/api.CommandArgs,
            }
          - {
              column: commands.state,
              go_type: mainstay/internal/api.CommandState,
            }
          - column: commands.error_code
            go_type:
              {
                import: mainstay/internal/api,
                type: CommandErrorCode,
                pointer: true,
              }
          - column: hubs.reported_state
            go_type:
              {
                import: mainstay/internal/api,
                type: ReportedState,
                pointer: true,
              }
          - column: hubs.anomaly_detector
            go_type:
              {
                import: mainstay/internal/anomaly,
                type: Detector,
                pointer: true,
              }
          - {
              column: mail_outbox.message,
              go_type: mainstay/internal/mail.Message,
            }
