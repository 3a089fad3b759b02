import type { MediaKind } from '@plot/domain';
import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openVenture(id: string): void {
  router.push({ pathname: '/venture/[id]', params: { id } });
}

/** The Vacant plots tab, with these filters and no others. */
export function openVacant(venture: string, sector?: string): void {
  const href = { pathname: '/vacant', params: sector ? { venture, sector } : { venture } } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openUpload(venture: string | undefined, kind?: MediaKind): void {
  router.push({ pathname: '/office/upload', params: { ...(venture && { venture }), ...(kind && { kind }) } });
}
