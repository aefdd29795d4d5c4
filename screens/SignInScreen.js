import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import IconLine from '../components/account/IconLine';
import LanguageChoice from '../components/account/LanguageChoice';
import Logo from '../components/account/Logo';
import SignInSheet from '../components/account/SignInSheet';
import WelcomeLayout from '../components/account/WelcomeLayout';
import AppText from '../components/ui/AppText';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Stack from '../components/ui/Stack';
import { chooseLanguage } from '../store/sessionActions';
import { spacing } from '../styles/theme';

const PROMISES = [
  { name: 'practise', icon: 'chart-line', tone: 'teal' },
  { name: 'copy', icon: 'crown', tone: 'gold' },
  { name: 'conditions', icon: 'target', tone: 'accent' },
];

export default function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const expired = useSelector((state) => state.session.expired);
  const [open, setOpen] = useState(false);
  return (
    <WelcomeLayout
      sheet={open && <SignInSheet onClose={() => setOpen(false)} />}
      footer={
        <>
          <Banner text={expired && t('signIn.expired')} />
          <Button title={t('signIn.open')} onPress={() => setOpen(true)} />
          <AppText variant="caption" tone="dim" align="center">
            {t('signIn.noRealMoney')}
          </AppText>
        </>
      }
    >
      <LanguageChoice
        small
        style={styles.language}
        onChange={(language) => dispatch(chooseLanguage(language))}
      />
      <Stack gap={spacing.xl} style={styles.pitch}>
        <Logo size={76} />
        <Stack gap={0}>
          <AppText variant="display" role="heading">
            {t('shell.brand')}
          </AppText>
          <AppText variant="heading" tone="muted">
            {t('signIn.tagline')}
          </AppText>
        </Stack>
        <Stack gap={spacing.lg}>
          {PROMISES.map(({ name, ...look }) => (
            <IconLine
              key={name}
              title={t(`signIn.promises.${name}.title`)}
              text={t(`signIn.promises.${name}.text`)}
              {...look}
            />
          ))}
        </Stack>
      </Stack>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', width: 180 },
  pitch: { flexGrow: 1, justifyContent: 'center' },
});
