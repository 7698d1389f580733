import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  EmailField,
  Form,
  IconTile,
  PasswordField,
  Stack,
  SubmitButton,
  Text,
} from '../../components';
import { useStyles, useTheme } from '../../theme';

import { createStyles } from './SignInScreen.styles';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { form, hasExpired, sendSignInLink } = useSignIn();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={size.button * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.hero}>
          <Stack gap="lg" style={[styles.column, styles.brand]}>
            <IconTile icon="shield-half" tone="inverse" size="lg" />
            <Stack gap="xxs">
              <Text variant="brand" color="onHero">
                {t('auth.appName')}
              </Text>
              <Text color="onHeroMuted">{t('auth.tagline')}</Text>
            </Stack>
          </Stack>
        </View>
        <View style={styles.sheet}>
          <Stack gap="lg" style={styles.column}>
            <Text role="heading" variant="title">
              {t('auth.signIn')}
            </Text>
            {hasExpired && <Banner tone="warning" message={t('auth.sessionExpired')} />}
            <Form form={form}>
              <EmailField
                name="email"
                label={t('auth.email')}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
              />
              <PasswordField
                name="password"
                label={t('auth.password')}
                enterKeyHint="go"
                onSubmitEditing={form.submit}
              />
            </Form>
            <Stack>
              <SubmitButton form={form} label={t('auth.signIn')} />
              <Button
                variant="secondary"
                icon="mail-outline"
                label={t('auth.sendLink')}
                onPress={sendSignInLink}
              />
            </Stack>
            <Stack gap="none">
              <Text variant="caption" color="muted" align="center">
                {t('auth.newHere')}
              </Text>
              <Button
                variant="plain"
                size="small"
                label={t('auth.enterInvitationCode')}
                onPress={() => navigation.navigate('AcceptInvite')}
              />
            </Stack>
          </Stack>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
