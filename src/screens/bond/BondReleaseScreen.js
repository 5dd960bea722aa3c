import { Screen } from '../../components/Screen';

export function BondReleaseScreen() {
  return <Screen title="BondRelease" />;
}
