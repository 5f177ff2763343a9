import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ImportInstructions } from '@/features/import/ImportInstructions';
import { ImportPreview } from '@/features/import/ImportPreview';
import { ImportProgress } from '@/features/import/ImportProgress';
import { ImportResult } from '@/features/import/ImportResult';
import { useImportFlow } from '@/features/import/useImportFlow';
import type { RootScreenProps } from '@/navigation/types';
import { useCloseRoute } from '@/navigation/useCloseRoute';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const closeRoute = useCloseRoute();
  const { state, isChoosingFile, chooseFile } = useImportFlow();

  function renderStep(): ReactElement {
    const pickerProps = { isChoosingFile, onChooseFile: chooseFile };
    switch (state.step) {
      case 'instructions':
        return <ImportInstructions {...state} {...pickerProps} />;
      case 'checking':
      case 'importing':
        return <ImportProgress {...state} />;
      case 'preview':
        return <ImportPreview {...state} {...pickerProps} />;
      case 'result':
        return (
          <ImportResult
            report={state.report}
            onOpenTonight={() => navigation.popTo('Tabs', { screen: 'Tonight' })}
            onOpenLibrary={(tab) =>
              navigation.popTo('Tabs', { screen: 'Library', params: { screen: tab } })
            }
          />
        );
    }
  }

  return (
    <Screen>
      <NavigationBar title="Import" onBack={closeRoute} />
      {renderStep()}
    </Screen>
  );
}
