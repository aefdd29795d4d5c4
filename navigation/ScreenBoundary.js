import { Component, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import i18n from '../services/i18n';
import { restartApp } from '../services/restartApp';
import EmptyState from '../components/ui/EmptyState';
import Loading from '../components/ui/Loading';

/** Waits for a screen's code, and keeps one broken screen from blanking the whole app. */
export default class ScreenBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed)
      return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <View style={styles.centre}>
        <EmptyState
          icon="alert-circle-outline"
          title={i18n.t('shell.screenFailed')}
          action={i18n.t('shell.restart')}
          onAction={restartApp}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
