package db_test

import (
	"testing"

	"mainstay/internal/db"
	"mainstay/internal/db/dbtest"
)

func TestMigrate_AcceptsAMigratedDatabase(t *testing.T) {
	if err := db.Migrate(dbtest.CreateDatabase(t)); err != nil {
		t.Fatalf("Migrate: actual error %v, expected nil", err)
	}
}
