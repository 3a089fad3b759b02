import type { MediaKind } from '@plot/domain';
import { router, type Href } from 'expo-router';

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openVenture(id: string): void {
  router.push({ pathname: '/venture/[id]', params: { id } });
}

/** The Vacant plots tab, with these filters and no others. */
export function vacantHref(venture: string, sector?: string): Href {
  return { pathname: '/vacant', params: sector ? { venture, sector } : { venture } };
}

/** Leaves nothing of the last account to go back to. */
export function startOver(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

export function openUpload(venture: string | undefined, kind?: MediaKind): void {
  router.push({ pathname: '/office/upload', params: { ...(venture && { venture }), ...(kind && { kind }) } });
}
