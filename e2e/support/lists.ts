/** Five vacant plots, one blocked and one sold. */
export const PLOTS = `Plot No,Sector,Facing,Area,Price,Status,Remarks
A-2,A,E,202,2424000,available,Near the gate
A-10,A,E,300,3600000,available,
A-3,A,W,202,2431000,available,
B-1,B,E,193,2316000,available,
B-2,B,NE,150,1800000,available,
B-3,B,E,200,2400000,blocked,
B-4,B,E,200,2400000,sold,`;

export function vacantPlots(count: number) {
  return [
    'Plot No,Facing,Area,Price',
    ...Array.from({ length: count }, (_, at) => `P${at + 1},E,${150 + (at % 90)},2424000`),
  ].join('\n');
}
