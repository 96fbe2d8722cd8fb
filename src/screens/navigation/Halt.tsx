import { Button, type Action } from '../../components/Button';
import { EntrancePage } from '../../components/layout/EntrancePage';
import { Text } from '../../components/Text';
import { ThemeProvider } from '../../components/theme/ThemeProvider';
import { useSplashHidden } from './useSplashHidden';

interface Props {
  title: string;
  message: string;
  actions?: Action[];
}

/** Stands in place of the whole app when it cannot go on, so it relies on no store. */
export function Halt({ title, message, actions = [] }: Props) {
  useSplashHidden();
  return (
    <ThemeProvider choice="system">
      <EntrancePage title={title}>
        <Text tone="secondary" align="center">
          {message}
        </Text>
        {actions.map((action, index) => (
          <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'secondary'} />
        ))}
      </EntrancePage>
    </ThemeProvider>
  );
}
