export const VIETLOTT_DRAW_TIME = '18:00';

export const VIETLOTT_GAMES = {
  MEGA645: { name: 'Mega 6/45', highestBall: 45, hasBonus: false, drawDays: [0, 3, 5] },
  POWER655: { name: 'Power 6/55', highestBall: 55, hasBonus: true, drawDays: [2, 4, 6] },
};
