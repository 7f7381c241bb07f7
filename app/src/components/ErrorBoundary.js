import { Component } from 'react';
import { View } from 'react-native';
import { useServices, useTexts } from '../contexts/ServicesContext';
import { EmptyState } from './EmptyState';
import { CONTENT } from './Screen';

class Boundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { fallback, children } = this.props;
    return this.state.hasCrashed ? fallback(() => this.setState({ hasCrashed: false })) : children;
  }
}

export function ErrorBoundary({ onCrash, children }) {
  const { diagnostics } = useServices();
  const { t } = useTexts();
  const fallback = (retry) => (
    <View style={[CONTENT, { flex: 1, justifyContent: 'center' }]}>
      <EmptyState
        icon="alert-circle"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
  function onError(error) {
    diagnostics.report(error);
    onCrash();
  }
  return (
    <Boundary onError={onError} fallback={fallback}>
      {children}
    </Boundary>
  );
}
