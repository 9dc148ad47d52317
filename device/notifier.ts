import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifier, NotifierPermission} from '@/services';
import {preferences} from './preferences';

const ASKED = 'notifier.asked';
// Notifee throws on a trigger that is past by the time that it looks.
const SOONEST_TRIGGER_MS = 2000;

const tapListeners = new Set<() => void>();
let tapWaiting = false;

function announceTap() {
  tapWaiting = tapListeners.size === 0;
  tapListeners.forEach(listener => listener());
}

async function onEvent({type}: Event) {
  if (type === EventType.PRESS) {
    announceTap();
  }
}

// A tap can start the app, so these are in place before anything is drawn.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

async function permission(): Promise<NotifierPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android says "denied" before it has ever asked.
  const asked =
    Platform.OS === 'android'
      ? (await preferences.getItem(ASKED)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return asked ? 'denied' : 'unasked';
}

export const notifier: Notifier = {
  async schedule({id, at, title, body}) {
    const notification: Notification = {
      id,
      title,
      body,
      android: {
        channelId: await notifee.createChannel({id: 'reminders', name: 'Pledgewell', sound: 'default'}),
        smallIcon: 'mark',
        color: '#047857',
        visibility: AndroidVisibility.PRIVATE,
        onlyAlertOnce: true,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    };
    if (at > Date.now() + SOONEST_TRIGGER_MS) {
      // On Android this uses WorkManager, which outlives a restart and needs no permission for exact alarms.
      await notifee.createTriggerNotification(notification, {type: TriggerType.TIMESTAMP, timestamp: at});
    } else {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(notification);
    }
  },

  cancel: id => notifee.cancelNotification(id),
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  permission,

  async askPermission() {
    await notifee.requestPermission();
    await preferences.setItem(ASKED, 'yes');
    return permission();
  },

  onTap(listener) {
    tapListeners.add(listener);
    if (tapWaiting) {
      announceTap();
    } else if (Platform.OS === 'android') {
      // iOS sends the tap that started the app as an ordinary event.
      void notifee.getInitialNotification().then(opening => opening && announceTap());
    }
    return () => {
      tapListeners.delete(listener);
    };
  },
};
