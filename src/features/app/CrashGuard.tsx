import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCrashReport} from '@/lib/useCrashReport';
import {Empty, GlowPage} from '@/ui';

function Crashed({onRestart}: {onRestart(): void}) {
  const {t} = useTranslation();
  return (
    <GlowPage centred>
      <Empty
        icon="alert-circle-outline"
        title={t('navigation.crashed')}
        message={t('navigation.crashedHint')}
        action={{label: t('navigation.backToHome'), onPress: onRestart}}
      />
    </GlowPage>
  );
}

class Boundary extends Component<{report(error: unknown): void; children: ReactNode}, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.report(error);
  }

  override render() {
    return this.state.crashed ? <Crashed onRestart={() => this.setState({crashed: false})} /> : this.props.children;
  }
}

export function CrashGuard({children}: {children: ReactNode}) {
  const report = useCrashReport();
  return <Boundary report={report}>{children}</Boundary>;
}
