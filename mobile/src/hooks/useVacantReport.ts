import { matchVacant, orderRows } from '@plot/domain';
import { buildReport } from '@plot/domain/report';
import { useEffect, useState } from 'react';
import { words } from '@/i18n';
import { Failure } from '@/lib/failure';
import { prepareReports, saveReport, shareReport } from '@/lib/report/report-file';
import type { Inventory } from '@/lib/sync/inventory';
import type { VacantQuery } from '@/lib/vacant-query';
import { gatherRows, missingVentures, oldestConfirmation, venturesAsked } from '@/lib/vacant-stock';
import { useAccount, useUser } from '@/store/identity';
import { toast } from '@/store/toast';
import { useAction } from './useAction';
import { useAfter } from './useAfter';

/** On one bar of signal, the report goes ahead with the stored plots, and says how old they are. */
const REFRESH_PATIENCE_MS = 3_000;
const IDLE_MS = 1_500;

interface VacantReport {
  make: (purpose: 'save' | 'share', withPrices: boolean) => void;
  progress: { label: string; fraction: number } | undefined;
}

async function tryRefresh(inventory: Inventory, ventureId: string | undefined): Promise<void> {
  const refresh = async (): Promise<void> => {
    await inventory.refreshList();
    await inventory.plots.update(venturesAsked(inventory.list?.ventures, ventureId).map(({ id }) => id));
  };
  await Promise.race([refresh(), new Promise((giveUp) => setTimeout(giveUp, REFRESH_PATIENCE_MS))]);
}

/** Makes the PDF of a query's matches, from the freshest plots that can be had. */
export function useVacantReport(query: VacantQuery): VacantReport {
  const { inventory, outbox } = useAccount();
  const user = useUser();
  const [fraction, setFraction] = useState<number>();

  // Fetched ahead, so that a report can still be made once the signal has gone.
  const idle = useAfter(IDLE_MS);
  useEffect(() => {
    if (idle) void prepareReports();
  }, [idle]);

  const { run, busy } = useAction(async (purpose: 'save' | 'share', withPrices: boolean) => {
    setFraction(undefined);
    await tryRefresh(inventory, query.ventureId);
    const { list } = inventory;
    // The account was closed meanwhile.
    if (!list) throw Failure.unanswered('cancelled');
    const { copies } = inventory.plots.store.getState();
    const asked = venturesAsked(list.ventures, query.ventureId);
    const { rows } = matchVacant(orderRows(gatherRows(asked, copies), query.order), query);
    const associateCode = user?.associateCode ?? null;
    const missing = missingVentures(asked, copies).map(({ name }) => name);
    const report = buildReport({
      rows,
      filters: query,
      associateCode,
      ventureName: query.ventureId && asked[0]?.name,
      ventureNames: new Map(asked.map(({ id, name }) => [id, name])),
      missingVentures: missing,
      generatedAt: Date.now(),
      asOf: oldestConfirmation(list, asked, copies),
      withPrices: withPrices && user?.role === 'employee',
    });
    if (!report)
      return toast(missing.length > 0 ? words.vacant.notCounted(missing, false) : words.vacant.noMatch);

    setFraction(0);
    const outcome = await (purpose === 'save' ? saveReport : shareReport)(report, setFraction).catch(() => {
      throw new Failure('server_error', words.report.failed);
    });
    if (outcome === 'saved') toast(words.report.saved);
    if (purpose === 'share' && outcome !== 'cancelled') {
      void outbox?.record([...new Set(rows.map(({ plot }) => plot.ventureId))], 'pdf', associateCode);
    }
  });

  const label = fraction === undefined ? words.report.checking : words.report.making;
  return { make: run, progress: busy ? { label, fraction: fraction ?? 0 } : undefined };
}
