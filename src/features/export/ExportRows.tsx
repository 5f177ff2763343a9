import { useMutation } from '@tanstack/react-query';
import { format as formatDate } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { fetchExport, type ExportFormat } from '@/api/transfer';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { showToast } from '@/components/toast/toastStore';
import { trackEvent } from '@/features/analytics/analytics';
import { usePlatformServices } from '@/platform/PlatformServicesContext';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/tokens';

const MIME_TYPES: Record<ExportFormat, string> = { csv: 'text/csv', json: 'application/json' };

export function ExportRows(): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <ExportRow
        format="csv"
        icon={FileSpreadsheet}
        label="Export Library as CSV"
        description="For Goodreads or a spreadsheet"
      />
      <View style={styles.divider} />
      <ExportRow
        format="json"
        icon={FileBraces}
        label="Export everything as JSON"
        description="All the data in your account"
      />
    </View>
  );
}

interface ExportRowProps {
  format: ExportFormat;
  icon: LucideIcon;
  label: string;
  description: string;
}

function ExportRow({ format, description, ...rowProps }: ExportRowProps): ReactElement {
  const { shareFile } = usePlatformServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const contents = await fetchExport(format);
      const name = `tercet-${formatDate(new Date(), 'yyyy-MM-dd')}.${format}`;
      await shareFile({ name, mimeType: MIME_TYPES[format], contents });
    },
    onSuccess: () => trackEvent('export_completed'),
    onError: (error) =>
      showToast({ tone: 'error', message: `Couldn't export. ${getErrorMessage(error)}` }),
  });

  return (
    <SettingsRow
      {...rowProps}
      description={isPending ? 'Preparing your file…' : description}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
