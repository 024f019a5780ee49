/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '../../components/Chips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Facts } from '../../components/Facts.js';
import { Pending } from '../../components/Pending.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { paperworkApi } from '../../redux/api/paperworkApi.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { currencySummary, monthName } from '../../shared/text/statementText.js';
import { ShareStatement } from './ShareStatement.js';

const FRESH = { refetchOnMountOrArgChange: true };

/** @param {{ month: string }} props */
function Totals({ month }) {
  const locale = useLocale();
  const { currentData, error, refetch } = paperworkApi.useStatementQuery(month, FRESH);
  if (!currentData) return <Pending error={error} onRetry={refetch} />;
  return (
    <>
      {currentData.totals.map((totals) => {
        const { title, lines, paid } = currencySummary(locale, totals);
        return (
          <Section key={totals.currency} title={title}>
            <Facts facts={lines} total={paid} />
          </Section>
        );
      })}
      <Text variant="small" tone="muted">
        {locale.t('statements.scope')}
      </Text>
    </>
  );
}

/** @param {ScreenProps<'Statements'>} props */
export function StatementsScreen({ navigation }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data, error, refetch } = paperworkApi.useStatementMonthsQuery(undefined, FRESH);
  const [chosen, setChosen] = useState(/** @type {string | null} */ (null));
  const month = chosen ?? data?.months[0];
  return (
    <Screen
      title={t('statements.title')}
      onBack={navigation.goBack}
      footer={month && <ShareStatement key={month} month={month} />}
    >
      {!data && <Pending error={error} onRetry={refetch} />}
      {data && !month && (
        <EmptyState
          icon="document-text-outline"
          title={t('statements.empty')}
          hint={t('statements.emptyHint')}
        />
      )}
      {data && month && (
        <>
          <Chips role="radiogroup" aria-label={t('statements.month')}>
            {data.months.map((each) => (
              <Chip
                key={each}
                role="radio"
                aria-checked={each === month}
                title={monthName(locale, each)}
                chosen={each === month}
                onPress={() => setChosen(each)}
              />
            ))}
          </Chips>
          <Totals month={month} />
        </>
      )}
    </Screen>
  );
}
