import { Screen } from '../../components/Screen';

export function BondSetupScreen() {
  return <Screen title="BondSetup" />;
}
