// Package systemtest tests the real server, PostgreSQL and the simulated hub together.
package systemtest
