import { areas } from './areas';
import { listCompanyIds, runWork, type Services } from './platform';

/** Recomputes a company's levels and totals from its ledgers. No lines means that all agree. */
export function verifyCompany(services: Services, companyId: string): Promise<string[]> {
  // Each check is one statement, which sees one moment, so trade can go on meanwhile.
  return runWork(services, companyId, async (work) => {
    const checks = areas.flatMap((area) => area.checks ?? []);
    return (await Promise.all(checks.map((check) => check(work)))).flat();
  });
}

export async function verifyAll(services: Services): Promise<string[]> {
  const differences: string[] = [];
  for (const companyId of await listCompanyIds(services)) {
    const lines = await verifyCompany(services, companyId);
    differences.push(...lines.map((line) => `Company ${companyId}: ${line}`));
  }
  return differences;
}
