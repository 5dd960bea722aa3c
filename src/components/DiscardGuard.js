import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DecisionSheet } from './DecisionSheet';

/** While `isActive`, asks before the screen is left. Other props go to the DecisionSheet. */
export function DiscardGuard({ isActive, ...sheetProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <DecisionSheet {...sheetProps} onPress={discardInput} onClose={() => setBlockedAction(null)} />
  );
}
