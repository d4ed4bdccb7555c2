version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
  settings:
    depguard:
      rules:
        domain:
          files: ['**/internal/domain/**']
          deny: [{ pkg: github.com/gin-gonic/gin }, { pkg: gorm.io }]
        httpapi:
          files: ['**/internal/httpapi/**', '!$test']
          deny: [{ pkg: gorm.io }]
        service:
          files: ['**/internal/service/**']
          deny: [{ pkg: github.com/gin-gonic/gin }]
formatters:
  enable: [gofmt]
