/** The phone's notification centre, for a test to look into and to tap. */
export const centre = {};

const listeners = new Set();

export function resetCentre() {
  Object.assign(centre, { allows: true, asked: 0, shown: [], channels: [], lastTap: null });
}
resetCentre();

/** As on a phone, the tap is also kept for an app that has yet to start. */
export function tap(request) {
  centre.shown = centre.shown.filter((each) => each !== request);
  const response = (centre.lastTap = { notification: { request } });
  listeners.forEach((listener) => listener(response));
}

// Before it has asked, Android answers "denied" as well.
function permission() {
  const granted = centre.asked > 0 && centre.allows;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: centre.asked === 0 };
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (handler) => void (centre.handler = handler),
  setNotificationChannelAsync: async (id) => void centre.channels.push(id),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    centre.asked += 1;
    return permission();
  },
  async scheduleNotificationAsync(request) {
    const behaviour = await centre.handler?.handleNotification({ request });
    if (behaviour?.shouldShowBanner) centre.shown.push(JSON.parse(JSON.stringify(request)));
    return request.identifier;
  },
  dismissAllNotificationsAsync: async () => void (centre.shown = []),
  getLastNotificationResponse: () => centre.lastTap,
  clearLastNotificationResponse: () => void (centre.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
