import { Text } from 'react-native';

/** One line of text that gives up its middle when it is too long. */
export default function LineWithEnd(props) {
  return <Text numberOfLines={1} ellipsizeMode="middle" {...props} />;
}
