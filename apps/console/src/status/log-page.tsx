import type { AuditPage } from '@storm/core/console/staff';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { request } from '../data/api.ts';
import { Loaded, Page, When } from '../ui/page.tsx';

const PATH = '/console/api/audit';

export function LogPage(): ReactNode {
  const log = useInfiniteQuery({
    queryKey: [PATH],
    queryFn: ({ pageParam }) => request<AuditPage>(pageParam ? `${PATH}?before=${pageParam}` : PATH),
    initialPageParam: 0,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });
  return (
    <Page title="Log">
      <Loaded query={log}>
        {(entries) => (
          <table>
            <thead>
              <tr>
                <th scope="col">When</th>
                <th scope="col">Who</th>
                <th scope="col">What</th>
              </tr>
            </thead>
            <tbody>
              {entries.map(({ id, at, actor, action, detail }) => (
                <tr key={id}>
                  <td>
                    <When time={at} />
                  </td>
                  <td>{actor}</td>
                  <td>
                    <b>{action}</b> <p className="quiet">{detail}</p>
                  </td>
                </tr>
              ))}
            </tbody>
          </table>
        )}
      </Loaded>
      {log.hasNextPage && (
        <button type="button" disabled={log.isFetching} onClick={() => void log.fetchNextPage()}>
          Show earlier entries
        </button>
      )}
    </Page>
  );
}
