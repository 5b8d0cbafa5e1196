package push

import "mainstay/internal/api"

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2

	// The app creates these Android notification channels.
	criticalChannelID = "leaks"
	warningChannelID  = "alerts"
)

// gorushRequest is the body of gorush's POST /api/push.
type gorushRequest struct {
	Notifications []gorushNotification `json:"notifications"`
}

type gorushNotification struct {
	Tokens   []string   `json:"tokens"`
	Platform int        `json:"platform"`
	Title    string     `json:"title"`
	Message  string     `json:"message"`
	Priority string     `json:"priority"`
	Sound    string     `json:"sound"`
	Data     gorushData `json:"data"`

	// Topic is for iOS only: on Android it broadcasts.
	Topic             string `json:"topic,omitempty"`
	PushType          string `json:"push_type,omitempty"`
	InterruptionLevel string `json:"interruption_level,omitempty"`

	Android androidConfig `json:"android,omitzero"`
}

// gorushData repeats the fields under `body`, the only key that expo-notifications passes to the
// app as `content.data` on iOS.
type gorushData struct {
	Data
	Body Data `json:"body"`
}

// androidConfig is FCM's AndroidConfig.
type androidConfig struct {
	Priority     string `json:"priority"`
	Notification struct {
		ChannelID string `json:"channel_id"`
	} `json:"notification"`
}

// buildNotification always asks for high priority: every push is visible, and a dozing phone
// would hold a normal one past the shutoff that it warns of.
func buildNotification(message Message, iosTopic string) gorushNotification {
	notification := gorushNotification{
		Tokens:   []string{message.Token},
		Title:    message.Title,
		Message:  message.Body,
		Priority: "high",
		Sound:    "default",
		Data:     gorushData{Data: message.Data, Body: message.Data},
	}
	interruptionLevel, channelID := "active", warningChannelID
	if message.Critical {
		interruptionLevel, channelID = "time-sensitive", criticalChannelID
	}
	if message.Platform == api.PlatformIos {
		notification.Platform = gorushPlatformIOS
		notification.Topic = iosTopic
		notification.PushType = "alert"
		notification.InterruptionLevel = interruptionLevel
		return notification
	}
	notification.Platform = gorushPlatformAndroid
	notification.Android.Priority = notification.Priority
	notification.Android.Notification.ChannelID = channelID
	return notification
}
