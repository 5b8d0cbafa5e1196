// Package mainstay holds the code generation commands; run them with `go generate .`.
package mainstay

//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config internal/api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate
