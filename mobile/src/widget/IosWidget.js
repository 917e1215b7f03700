import { Button, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  buttonStyle,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Babel turns this function into text, which iOS runs alone in the widget's own process. It sees
 * @expo/ui and its props, and nothing else: no other import, and no helper that Babel would add
 * for spreads or array patterns. `board` comes from `boardOf`; a tap is added to `taps`, and
 * `collected` has the `keyOfTap` of those that the app has taken. All are JSON text,
 * because iOS keeps props in UserDefaults, which throws on a null.
 */
export default function IosWidget(props, environment) {
  'widget';
  if (!props.board) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Team Attendance</Text>;
  }
  // The board of 0.2.0, which stays until the new app has written its own, has no clock.
  const { look, words, clock = {}, limits, own, scope } = JSON.parse(props.board);
  const collected = JSON.parse(props.collected || '[]');
  const taps = JSON.parse(props.taps).filter(
    (tap) => !collected.includes([tap.memberId, tap.action, tap.madeAt].join('/')),
  );
  const now = Date.now();

  const textStyle = (size, weight, color) => [
    font({ size, weight }),
    foregroundStyle(color),
    minimumScaleFactor(0.7),
  ];
  // iOS 16 gives a widget neither margins nor a container to colour.
  const ground = environment.widgetContentMargins
    ? [containerBackground(look.ground, 'widget')]
    : [padding({ all: look.gap * 2 }), background(look.ground)];
  // A tinted home screen keeps only opacity, so a label would vanish into a solid button.
  const isTinted = environment.widgetRenderingMode !== 'fullColor';
  const card = (face, clockIn, note, buttons) => (
    <VStack alignment="leading" spacing={look.gap} modifiers={ground}>
      <HStack>
        <Text modifiers={textStyle(look.titleSize, 'heavy', face.color)}>{face.title}</Text>
        <Spacer />
        <Text modifiers={textStyle(look.labelSize, 'bold', look.text)}>{clockIn}</Text>
      </HStack>
      <Text modifiers={textStyle(look.noteSize, 'medium', look.detail)}>{note}</Text>
      <Spacer minLength={0} />
      <HStack spacing={look.gap}>{buttons}</HStack>
    </VStack>
  );
  if (!own) return card({ title: 'Team Attendance', color: look.text }, '', words.signedOut, []);

  const lastTap = taps
    .filter((tap) => tap.memberId === own.memberId && (tap.scope || '') === scope)
    .pop();
  const knownUntil = own.standing ? own.standing.lastPunchAt : 0;
  const standing = lastTap && lastTap.after.lastPunchAt > knownUntil ? lastTap.after : own.standing;

  // What `statusAt` decides in the app. A test holds the two together.
  const onTeamClock = (ms) =>
    new Date(ms + own.offsets.filter((offset) => offset.from <= ms).pop().aheadMs);
  const dateOf = (ms) => onTeamClock(ms).toISOString().slice(0, 10);
  const isOpen = Boolean(standing) && standing.state !== 'done';
  const isOverdue = isOpen && now >= standing.overdueAt;
  const isCurrent = isOpen
    ? !isOverdue
    : Boolean(standing) && dateOf(standing.lastPunchAt) >= dateOf(now);
  const face = own.faces[isCurrent ? standing.state : 'not_started'];

  function press(button) {
    if (lastTap && Math.abs(now - lastTap.madeAt) < limits.settle) return undefined;
    const time = standing ? Math.max(now, standing.lastPunchAt + 1) : now;
    const tap = {
      scope,
      userId: own.userId,
      memberId: own.memberId,
      action: button.action,
      madeAt: now,
      before: standing,
      after: {
        state: button.next,
        start: button.opens ? time : standing.start,
        overdueAt: button.opens ? time + own.overdueAfter : standing.overdueAt,
        lastPunchAt: time,
      },
    };
    // The patch to expo-widgets reads `cancelsReminders`.
    return { taps: JSON.stringify(taps.concat([tap])), cancelsReminders: button.ends };
  }

  // iOS draws afresh at each tap and looks for the tapped target, so a stale button finds none.
  const shown = [own.memberId, standing ? standing.lastPunchAt : 0].join('/');
  const buttons = face.buttons.map((button) => (
    <Button
      key={button.action}
      target={[shown, button.action].join('/')}
      onPress={() => press(button)}
      modifiers={[buttonStyle('plain')]}
    >
      <Text
        modifiers={textStyle(look.labelSize, 'bold', isTinted ? look.text : button.color).concat([
          frame({ maxWidth: Infinity, minHeight: look.buttonHeight }),
          background(isTinted ? '#FFFFFF33' : button.fill),
          cornerRadius(look.radius),
        ])}
      >
        {button.label}
      </Text>
    </Button>
  ));

  let note = own.isWaiting ? words.waiting : '';
  if (own.hasCrew) note = words.withCrew;
  if (lastTap) note = words.uncollected;
  if (isOverdue && !standing.excused) note = words.overdue;
  const timeOf = (ms) => onTeamClock(ms).toLocaleString(clock.locale, clock.options);
  const clockIn = isCurrent ? words.clockedIn.replace('{time}', timeOf(standing.start)) : '';
  return card(face, clockIn, note, buttons);
}
