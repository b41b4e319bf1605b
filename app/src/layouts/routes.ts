import type { Feature } from '../navigation/views';

declare module '../navigation/views' {
  interface ViewParams {
    Layouts: undefined;
    LayoutDesigner: { id?: string } | undefined;
  }
}

export const layouts: Feature = { tab: 'More', views: {} };
