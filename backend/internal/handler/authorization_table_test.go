package handler_test

// statusByCaller holds the status that each kind of caller gets from one operation.
type statusByCaller struct {
	Anonymous, NonMember, Invitee, RemovedMember, Member, Owner, Hub, OtherHub int
}

func allowEveryone(status int) statusByCaller {
	return statusByCaller{status, status, status, status, status, status, status, status}
}

func allowUsers(status int) statusByCaller {
	return statusByCaller{401, status, status, status, status, status, 401, 401}
}

func allowMembers(status int) statusByCaller {
	return statusByCaller{401, 404, 404, 404, status, status, 401, 401}
}

func allowOwner(status int) statusByCaller {
	return statusByCaller{401, 404, 404, 404, 403, status, 401, 401}
}

func allowHubs(status, otherHubStatus int) statusByCaller {
	return statusByCaller{401, 401, 401, 401, 401, 401, status, otherHubStatus}
}

const testCredentials = `{"email":"owner@example.com","password":"{password}"}`

// authorizationTable is keyed by operationId. In a body, {unique} differs for each request.
var authorizationTable = map[string]struct {
	expected statusByCaller
	body     string
}{
	"checkLiveness":        {allowEveryone(200), ""},
	"checkReadiness":       {allowEveryone(200), ""},
	"register":             {allowEveryone(201), `{"email":"{unique}@example.com","password":"{password}"}`},
	"login":                {allowEveryone(200), testCredentials},
	"requestPasswordReset": {allowEveryone(204), `{"email":"{unique}@example.com"}`},
	"confirmPasswordReset": {
		allowEveryone(403),
		`{"email":"{unique}@example.com","code":"00000000","password":"{password}"}`,
	},

	"refreshSession":    {allowUsers(200), ""},
	"logout":            {allowUsers(204), ""},
	"getUser":           {allowUsers(200), ""},
	"updateUser":        {allowUsers(200), `{"units":"L"}`},
	"deleteUser":        {allowUsers(204), `{"password":"{password}"}`},
	"changePassword":    {allowUsers(204), `{"currentPassword":"{password}","newPassword":"{unique}"}`},
	"registerPushToken": {allowUsers(204), `{"token":"{unique}","platform":"android"}`},
	"listHubs":          {allowUsers(200), ""},
	"claimHub":          {allowUsers(409), `{"serial":"{serial}","claimCode":"{claimCode}","timezone":"UTC"}`},
	"acceptInvitation":  {allowUsers(403), `{"code":"00000000"}`},

	"updateHub":                     {allowMembers(200), `{"name":"Cabin"}`},
	"getHubState":                   {allowMembers(200), ""},
	"getLocalAccess":                {allowMembers(200), ""},
	"getUsage":                      {allowMembers(200), ""},
	"listEvents":                    {allowMembers(200), ""},
	"listAlerts":                    {allowMembers(200), ""},
	"acknowledgeAlert":              {allowMembers(200), ""},
	"getLatestSnapshot":             {allowMembers(200), ""},
	"getSnapshot":                   {allowMembers(200), ""},
	"createCommand":                 {allowMembers(202), `{"id":"{unique}","kind":"close_valve"}`},
	"getCommand":                    {allowMembers(200), ""},
	"getNotificationPreferences":    {allowMembers(200), ""},
	"updateNotificationPreferences": {allowMembers(200), `{"preferences":[]}`},

	"deleteHub":    {allowOwner(204), ""},
	"listMembers":  {allowOwner(200), ""},
	"inviteMember": {allowOwner(201), `{"email":"{unique}@example.com"}`},
	"removeMember": {allowOwner(204), ""},

	// Only telemetry names a hub. The other routes act on the hub of the token.
	"postTelemetry": {allowHubs(200, 403), `{"hubId":"{hubId}","ts":"2026-01-14T12:00:00Z"}`},
	"syncHub":       {allowHubs(200, 200), ""},
	"putSnapshot":   {allowHubs(204, 204), `{"triggeredAt":"2026-01-14T12:00:00Z","samples":[]}`},
	"releaseHub":    {allowHubs(204, 204), ""},
}
