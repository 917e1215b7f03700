import { Hero, MenuButton, Pill, Row, Screen, Text } from '../../components/ui';
import { colors } from '../../constants/theme';
import { useSession } from '../../store/SessionContext';
import TeamSetup from '../admin/TeamSetup';

export default function HomeScreen() {
  const { member, org } = useSession();
  return (
    <Screen bare>
      <Hero>
        <Row spread>
          <MenuButton variant="onDark" />
          <Pill onDark icon="business" text={org.name} />
        </Row>
        <Text variant="title" role="heading" color={colors.onDark}>
          {member.displayName}
        </Text>
      </Hero>
      <TeamSetup />
    </Screen>
  );
}
