lines:
  - id: Y
    name: 環狀線 | Circular Line
    colour: '#fedb00'
    headways: metro
    routes:
      Y-1: Y07-Y20
    stations: |
      Y07 24.98272,121.54134 大坪林 Dapinglin
      Y08 24.98433,121.52770 十四張 Shisizhang
      Y09 24.99055,121.52505 秀朗橋 Xiulang Bridge
      Y10 24.99214,121.51639 景平 Jingping
      Y11 24.99392,121.50511 景安 Jingan
      Y12 25.00238,121.49598 中和 Zhonghe
      Y13 25.00441,121.49046 橋和 Qiaohe
      Y14 25.00841,121.48416 中原 Zhongyuan
      Y15 25.01444,121.47227 板新 Banxin
      Y16 25.01516,121.46483 板橋 Banqiao
      Y17 25.02628,121.46683 新埔民生 Xinpu Minsheng
      Y18 25.03986,121.46048 頭前庄 Touqianzhuang
      Y19 25.04998,121.45998 幸福 Xingfu
      Y20 25.06155,121.45993 新北產業園區 New Taipei Industrial Park
