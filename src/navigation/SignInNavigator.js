import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasswordResetScreen } from '../screens/signIn/PasswordResetScreen';
import { PasswordScreen } from '../screens/signIn/PasswordScreen';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';

const Stack = createNativeStackNavigator();

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
