import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormats } from '../format/formats';
import { isJsonEqual } from '../isJsonEqual';
import { requiredContext, useServices, useSettings } from '../state/context';
import { i18n, localeOf, type Wording } from './wording';

const [WordingContext, useWording] = requiredContext<Wording>('Wording');
export { useWording };

/** Android keeps the app running while its language or region is changed. */
function useRegion() {
  const services = useServices();
  const [region, setRegion] = useState(() => services.region());
  useEffect(
    () =>
      services.presence.subscribe(() => {
        const latest = services.region();
        setRegion((known) => (isJsonEqual(known, latest) ? known : latest));
      }),
    [services],
  );
  return region;
}

export function WordingProvider({ children }: { children: ReactNode }) {
  const { language, numberFormat, currency } = useSettings();
  const region = useRegion();
  const format = useMemo(
    () => createFormats({ language, numberFormat, currency }, region),
    [language, numberFormat, currency, region],
  );
  const { t } = useTranslation('translation', { i18n, lng: localeOf(format.language) });
  const wording = useMemo(() => ({ t, format }), [t, format]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}
