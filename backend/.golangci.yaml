version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nilerr
    - unconvert
    - unparam
    - usetesting
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        production:
          files: ['!**/backend/dev/**', '!$test']
          deny:
            - { pkg: mainstay/dev, desc: only dev/ and tests may import dev/ }
        handler:
          files: ['**/internal/handler/*.go', '!$test']
          deny:
            - {
                pkg: mainstay/internal/db,
                desc: a handler reaches the database through the service,
              }
        service:
          files: ['**/internal/service/*.go', '!$test']
          deny:
            - {
                pkg: mainstay/internal/handler,
                desc: imports point from handler to service,
              }
        without-database:
          files:
            - '**/internal/{anomaly,config,mail,protocol,push}/*.go'
            - '!$test'
          deny:
            - {
                pkg: mainstay/internal/db,
                desc: this package has no database access,
              }
formatters:
  enable: [gofmt]
