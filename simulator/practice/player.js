// Decides when a room ticks. It reads no clock: its caller says how much time has passed.

/** Minutes of market to a second. A trading day has 300. */
export const SPEEDS = { hourAMinute: 1, dayAMinute: 5, dayIn15: 20, dayIn5: 60, dayIn2: 150 };
const RATES = { ...SPEEDS, jump: 6000 };

export function createPlayer(room, { playing = true } = {}) {
  const { world, you } = room.stage;
  let { step } = room;
  let ticksOwed = 0;
  let holds = 0;

  const orderOf = ({ orderId }) => world.orders.findLast(({ _id }) => _id === orderId);
  const hasFired = (fill) => orderOf(fill).type !== 'market';
  const awaitsQuote = () =>
    world.unfilled.some(({ portfolioId, type }) => portfolioId === you.id && type === 'market');

  const set = (fields) => void Object.assign(player, fields);
  const stopFor = (reason) => set({ playing: false, seeking: false, stoppedFor: reason });

  function followStep() {
    if (room.step === step) return;
    ({ step } = room);
    ticksOwed = 0;
    set({ speed: step?.speed ?? player.speed, seeking: false, playing: !player.stoppedFor });
  }

  function tick() {
    const waiting = world.unfilled.filter(
      ({ portfolioId, status }) => portfolioId === you.id && status === 'waiting',
    );
    const fills = room.tick();
    const [news] = world.market.state.news;
    const fill = fills.find(hasFired) ?? (player.seeking && fills[0]);
    // A condition can be met with no fill: the order is refused, or becomes a limit order.
    const order = waiting.find(({ status }) => status === 'rejected' || status === 'open');
    if (fill) stopFor({ fill });
    else if (order) stopFor({ order: { ...order } });
    else if (player.seeking && news) stopFor({ news });
    followStep();
  }

  const player = {
    playing,
    speed: step?.speed ?? 'dayIn15',
    /** Running flat out to the next news or fill. */
    seeking: false,
    /** Why it paused by itself: `{fill}`, `{order}` or `{news}`. */
    stoppedFor: null,

    canRun: () => Boolean(room.step?.speed) && holds === 0,
    isRunning: () => player.canRun() && player.playing,

    play: () => set({ playing: true, stoppedFor: null }),
    pause: () => stopFor(null),
    seek: () => set({ playing: true, stoppedFor: null, seeking: true }),
    setSpeed: (speed) => set({ speed }),
    /** Stops time until released: while a ticket or a sheet is open, or the room is out of sight. */
    hold: () => (holds += 1),
    release: () => (holds -= 1),

    goOn() {
      room.goOn();
      followStep();
    },

    /** Plays and counts the ticks that `ms` are worth. Past `hasTime`, up to a second's are put off. */
    pass(ms, hasTime = () => true) {
      const from = room.stage.ticks;
      followStep();
      // A market order is for now, so it gets its one quote even while the clock is stopped.
      if (room.step && holds === 0 && awaitsQuote()) tick();

      const ticksASecond = RATES[player.seeking ? 'jump' : player.speed] / room.plan.tickMinutes;
      if (player.isRunning()) ticksOwed += (ms * ticksASecond) / 1000;
      while (ticksOwed >= 1 && player.isRunning() && hasTime()) {
        ticksOwed -= 1;
        tick();
      }
      ticksOwed = player.isRunning() ? Math.min(ticksOwed, 1 + ticksASecond) : ticksOwed % 1;
      return room.stage.ticks - from;
    },
  };
  return player;
}
