import { buildIosRuntime, runIosWidget } from '../../../mobile/test/widget/iosRuntime.js';
import { MOBILE } from '../project.js';

const propsIn = (node) => [node.props, ...node.children.flatMap(propsIn)];

function androidWidget(phone, now) {
  const drawn = () => propsIn(phone.hardware.widget.picture);
  return {
    texts: () => drawn().map(({ text }) => text),
    tap(label) {
      const button = drawn().find(({ accessibilityLabel }) => accessibilityLabel === label);
      return phone.runHeadlessTask('RNWidgetBackgroundTask', {
        ...phone.hardware.widget.info,
        widgetAction: 'WIDGET_CLICK',
        clickAction: button.clickAction,
        clickActionData: JSON.stringify({ ...button.clickActionData, madeAt: now() }),
      });
    },
  };
}

function iosWidget({ hardware: { sharedDefaults, scheduled } }, now) {
  const extension = runIosWidget(buildIosRuntime(MOBILE), sharedDefaults.layout(), now);
  const draw = () => extension.draw(sharedDefaults.propsOnShow());
  return {
    texts: () => draw().texts,
    tap(label) {
      const { cancelsReminders } = sharedDefaults.press(extension, draw().targets[label]);
      cancelsReminders.forEach((id) => scheduled.delete(id));
    },
  };
}

/** The widget on the home screen of a phone whose app has run: `{texts(), tap(label)}`. */
export const widgetOf = (phone, now) =>
  (phone.platform === 'ios' ? iosWidget : androidWidget)(phone, now);
