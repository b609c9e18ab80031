import type { NutritionRow } from '../nutrition-row';

/** Foods named as dried. */
export const DRIED_ROWS: readonly NutritionRow[] = [
  ['adzuki bean', '16001', 329, 19.87, 62.9, 0.53, { cup: 197 }],
  ['bean', '16027', 333, 23.58, 60.01, 0.83, { cup: 184 }],
  ['black bean', '16014', 341, 21.6, 62.36, 1.42, { cup: 194 }],
  ['black-eyed bean', '16062', 336, 23.52, 60.03, 1.26, { cup: 167 }],
  ['borlotti bean', '16019', 335, 23.03, 60.05, 1.23, { cup: 195 }],
  ['broad bean', '16052', 341, 26.12, 58.29, 1.53, { cup: 150 }],
  ['butter bean', '16071', 338, 21.46, 63.38, 0.69, { cup: 178 }],
  ['chickpea', '16056', 378, 20.47, 62.95, 6.04, { cup: 200 }],
  ['coconut', '12108', 660, 6.88, 23.65, 64.53, {}],
  ['date', '09087', 282, 2.45, 75.03, 0.39, { piece: 7.1, cup: 147 }],
  ['kidney bean', '16027', 333, 23.58, 60.01, 0.83, { cup: 184 }],
  ['lentil', '16069', 352, 24.63, 63.35, 1.06, { cup: 192 }],
  ['mung bean', '16080', 347, 23.86, 62.62, 1.15, { cup: 207 }],
  ['pinto bean', '16042', 347, 21.42, 62.55, 1.23, { cup: 193 }],
  ['red lentil', '16144', 358, 23.91, 63.1, 2.17, { cup: 192 }],
  ['shiitake mushroom', '11268', 296, 9.58, 75.37, 0.99, {}],
  ['soya bean', '16108', 446, 36.49, 30.16, 19.94, { cup: 186 }],
  ['split pea', '16085', 352, 23.82, 63.74, 1.16, { cup: 197 }],
  ['white bean', '16049', 333, 23.36, 60.27, 0.85, { cup: 202 }],
];

/** Foods named as cooked. */
export const COOKED_ROWS: readonly NutritionRow[] = [
  ['barley', '20006', 123, 2.26, 28.22, 0.44, { cup: 157 }],
  ['bean', '16028', 127, 8.67, 22.8, 0.5, { cup: 177 }],
  ['black bean', '16015', 132, 8.86, 23.71, 0.54, { cup: 172 }],
  ['brown rice', '20037', 123, 2.74, 25.58, 0.97, { cup: 202 }],
  ['bulgur', '20013', 83, 3.08, 18.58, 0.24, { cup: 182 }],
  ['chicken', '05013', 190, 28.93, 0, 7.41, { cup: 140 }],
  ['chicken breast', '05064', 165, 31.02, 0, 3.57, { cup: 140 }],
  ['chickpea', '16057', 164, 8.86, 27.42, 2.59, { cup: 164 }],
  ['couscous', '20029', 112, 3.79, 23.22, 0.16, { cup: 157 }],
  ['ham', '07028', 100, 16.9, 0.55, 3.4, { slice: 23 }],
  ['kidney bean', '16028', 127, 8.67, 22.8, 0.5, { cup: 177 }],
  ['lentil', '16070', 116, 9.02, 20.13, 0.38, { cup: 198 }],
  ['noodle', '20110', 138, 4.54, 25.16, 2.07, { cup: 160 }],
  ['pasta', '20121', 158, 5.8, 30.86, 0.93, { cup: 107 }],
  ['pinto bean', '16043', 143, 9.01, 26.22, 0.65, { cup: 171 }],
  ['prawn', '15271', 99, 23.98, 0.2, 0.28, {}],
  ['quinoa', '20137', 120, 4.4, 21.3, 1.92, { cup: 185 }],
  ['rice', '20045', 130, 2.69, 28.17, 0.28, { cup: 158 }],
  ['rice noodle', '20134', 108, 1.79, 24.01, 0.2, { cup: 176 }],
  ['salmon', '15237', 206, 22.1, 0, 12.35, {}],
  ['white bean', '16050', 139, 9.73, 25.09, 0.35, { cup: 179 }],
];

/** Foods named as tinned or measured in cans. Pulses, sweetcorn and fish are drained. */
export const TINNED_ROWS: readonly NutritionRow[] = [
  ['anchovy', '15002', 210, 28.89, 0, 9.71, { piece: 4, can: 45 }],
  ['bean', '16145', 124, 7.98, 21.49, 1.05, { can: 266 }],
  ['black bean', '16015', 132, 8.86, 23.71, 0.54, { cup: 172, can: 240 }], // Estimated: can
  ['borlotti bean', '16020', 136, 9.34, 24.46, 0.46, { cup: 177, can: 240 }], // Estimated: can
  ['butter bean', '16072', 115, 7.8, 20.88, 0.38, { cup: 188, can: 240 }], // Estimated: can
  ['chickpea', '16358', 139, 7.05, 22.53, 2.77, { can: 253, cup: 164 }], // Estimated: cup
  ['kidney bean', '16145', 124, 7.98, 21.49, 1.05, { can: 266 }],
  ['lentil', '16070', 116, 9.02, 20.13, 0.38, { cup: 198, can: 240 }], // Estimated: can
  ['mackerel', '15048', 156, 23.19, 0, 6.3, { cup: 190, can: 90 }], // Estimated: can
  ['pinto bean', '16146', 114, 6.99, 20.22, 0.9, { can: 277 }],
  ['pumpkin', '11424', 34, 1.1, 8.09, 0.28, { cup: 245, can: 425 }], // Estimated: can
  ['salmon', '15260', 138, 23.1, 0, 5.02, { can: 170 }], // Estimated: can
  ['sardine', '15088', 208, 24.62, 0, 11.45, { piece: 12, cup: 149, can: 92 }],
  ['sweetcorn', '11172', 67, 2.29, 14.34, 1.22, { cup: 164, can: 211 }],
  ['tomato', '11531', 16, 0.79, 3.47, 0.25, { cup: 240, can: 400 }], // Estimated: can
  ['tuna', '15121', 86, 19.44, 0, 0.96, { cup: 154, can: 112 }], // Estimated: can
  ['white bean', '16050', 139, 9.73, 25.09, 0.35, { cup: 179, can: 240 }], // Estimated: can
];
