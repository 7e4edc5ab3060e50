lines:
  - id: V
    name: 淡海輕軌 | Danhai LRT
    colour: '#FF2A00'
    headways: lightRail
    routes:
      V-1: V01-V11
      V-2: V01-V09 V28-V26
    stations: |
      V01 25.15560,121.45885 紅樹林 Hongshulin
      V02 25.16241,121.45623 竿蓁林 Ganzhenlin
      V03 25.16936,121.46081 淡金鄧公 Danjin Denggong
      V04 25.17696,121.45608 淡江大學 Tamkang University
      V05 25.18113,121.45237 淡金北新 Danjin Beixin
      V06 25.18382,121.44826 新市一路 Xinshi 1st Rd.
      V07 25.18902,121.44448 淡水行政中心 Tamsui District Office
      V08 25.18977,121.43738 濱海義山 Binhai Yishan
      V09 25.19050,121.43159 濱海沙崙 Binhai Shalun
      V10 25.19569,121.43247 淡海新市鎮 Danhai New Town
      V11 25.20099,121.43465 崁頂 Kanding
      V28 25.19114,121.42637 台北海洋大學 Taipei University of Marine Technology
      V27 25.18754,121.41733 沙崙 Shalun
      V26 25.18201,121.41860 淡水漁人碼頭 Tamsui Fisherman's Wharf
