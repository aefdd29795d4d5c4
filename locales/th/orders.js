export default {
  errors: {
    numberMissing: 'กรุณากรอกตัวเลข',
    numberUnreadable: 'กรอกเป็นตัวเลขเท่านั้น เช่น 1,000 หรือ 35.50',
    numberComma: 'เครื่องหมายจุลภาค (,) ไม่ชัดเจน ใช้จุดสำหรับทศนิยม (35.50) และจุลภาคคั่นหลักพัน (3,550)',
    numberNegative: 'กรอกตัวเลขโดยไม่ใส่เครื่องหมายลบ',
    numberNotWhole: 'กรุณากรอกเป็นจำนวนเต็ม',
    numberTooPrecise: 'ใส่ทศนิยมได้ไม่เกิน 2 ตำแหน่ง',
    numberTooLarge: 'ตัวเลขนี้มากเกินไป',
  },
};
