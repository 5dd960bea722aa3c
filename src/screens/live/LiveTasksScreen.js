import { Screen } from '../../components/Screen';

export function LiveTasksScreen() {
  return <Screen title="LiveTasks" />;
}
