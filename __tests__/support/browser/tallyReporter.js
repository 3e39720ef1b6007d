module.exports = class TallyReporter {
  counts = {passed: 0, failed: 0, skipped: 0};

  onTestEnd({title, annotations}, {status}) {
    this.counts[status in this.counts ? status : 'failed']++;
    if (status === 'skipped') {
      console.log(`Skipped "${title}": ${annotations[0]?.description}`);
    }
  }

  async onExit() {
    const {passed, failed, skipped} = this.counts;
    console.log(
      `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`,
    );
  }
};
