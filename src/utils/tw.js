import { create } from 'twrnc';
import config from '../../tailwind.config';

export const tw = create(config);

/** Color tokens by name, for props that take a color instead of a style. */
export const COLORS = config.theme.colors;
