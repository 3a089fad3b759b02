import { account, associates, company } from './company';
import { common, failure, field, freshness } from './general';
import { editor, media, paste } from './office';
import { layout, plot, report, vacant, venture, ventures } from './stock';

/** Every word on screen, in English. The messages of the rules come from `domain`, with the rules. */
export const words = {
  account,
  associates,
  common,
  company,
  editor,
  failure,
  field,
  freshness,
  layout,
  media,
  paste,
  plot,
  report,
  vacant,
  venture,
  ventures,
};
