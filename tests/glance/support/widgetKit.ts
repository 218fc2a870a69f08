/** The native side of expo-widgets, after its Swift source: what is stored for the widget's process to draw. */
import { appGroup } from './fileSystem';

export const system = { layouts: {}, timeline: [], activities: [], refusesActivities: false };

beforeEach(() => Object.assign(system, { timeline: [], activities: [], refusesActivities: false }));

const refuseNull = (key, value) => {
  if (value === null || value === undefined) throw new Error(`UserDefaults cannot hold ${key}: ${value}`);
  return value;
};

class Widget {
  constructor(name, layout) {
    system.layouts[name] = layout;
  }

  updateTimeline(entries) {
    system.timeline = JSON.parse(JSON.stringify(entries, refuseNull));
  }
}

class Activity {
  async update(props, staleAt) {
    if (Buffer.byteLength(JSON.stringify(props)) > 4000) throw new Error('The content is too large');
    Object.assign(this, { props: JSON.parse(props), staleAt });
  }

  async end(policy) {
    if (policy === 'immediate') system.activities = system.activities.filter((other) => other !== this);
  }
}

class LiveActivityFactory extends Widget {
  start(props, url, staleAt) {
    if (system.refusesActivities) throw new Error('Live Activities are not supported on this device');
    const activity = Object.assign(new Activity(), { props: JSON.parse(props), url, staleAt });
    system.activities.push(activity);
    return activity;
  }

  getInstances() {
    return [...system.activities];
  }
}

export default { widgetsDirectory: `${appGroup.uri}/ExpoWidgets/`, Widget, LiveActivityFactory };
