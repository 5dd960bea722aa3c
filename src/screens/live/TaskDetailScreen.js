import { Screen } from '../../components/Screen';

export function TaskDetailScreen() {
  return <Screen title="TaskDetail" />;
}
